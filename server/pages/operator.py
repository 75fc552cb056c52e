from django.conf import settings
from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from core.views import PublicAPIView


def get_operator() -> dict[str, str]:
    return {"name": settings.OPERATOR_NAME, "contact": settings.OPERATOR_CONTACT}


class OperatorView(PublicAPIView):
    @extend_schema(
        responses=inline_serializer(
            "Operator", {"name": serializers.CharField(), "contact": serializers.CharField()}
        )
    )
    def get(self, request: Request) -> Response:
        return Response(get_operator())
