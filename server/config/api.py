"""Helpers common to every app's API views."""

from typing import Any

from django.http import HttpRequest
from rest_framework.request import Request
from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView


class PublicAPIView(APIView):
    # Without an authenticator, an invalid token is ignored rather than rejected.
    authentication_classes = ()
    permission_classes = ()


def validate_body(request: Request, serializer_class: type[BaseSerializer[Any]]) -> dict[str, Any]:
    serializer = serializer_class(data=request.data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def get_client_address(request: HttpRequest) -> str:
    """Returns the last X-Forwarded-For entry, the only one that a client cannot choose."""
    addresses: str = request.headers.get("X-Forwarded-For", request.META.get("REMOTE_ADDR", ""))
    return addresses.split(",")[-1].strip()
