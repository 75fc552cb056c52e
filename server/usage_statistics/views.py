from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from config.api import PublicAPIView, validate_body
from usage_statistics.serializers import UsageEventSerializer
from usage_statistics.services import record_event


class EventView(PublicAPIView):
    @extend_schema(request=UsageEventSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        record_event(**validate_body(request, UsageEventSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)
