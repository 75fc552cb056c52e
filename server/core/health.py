from typing import Any

from django.contrib.contenttypes.models import ContentType
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from core.views import PublicAPIView


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField()


class HealthView(PublicAPIView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        # Any query tests the database. The exception handler turns a failure into a 503.
        ContentType.objects.exists()
        return Response({"status": "ok"})
