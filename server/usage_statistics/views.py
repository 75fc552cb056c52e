from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from core.views import PublicAPIView
from usage_statistics.serializers import UsageEventSerializer
from usage_statistics.services import record_event


class EventView(PublicAPIView):
    @extend_schema(request=UsageEventSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        serializer = UsageEventSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        record_event(**serializer.validated_data)
        return Response(status=status.HTTP_204_NO_CONTENT)
