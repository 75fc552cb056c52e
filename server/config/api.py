"""Helpers common to every app's API views."""

from functools import cache
from typing import Any

from django.http import HttpRequest
from rest_framework.request import Request
from rest_framework.serializers import Serializer, ValidationError, as_serializer_error
from rest_framework.views import APIView


class PublicAPIView(APIView):
    # Without an authenticator, an invalid token is ignored rather than rejected.
    authentication_classes = ()
    permission_classes = ()


@cache
def get_shared_serializer(serializer_class: type[Serializer[Any]]) -> Serializer[Any]:
    """Avoids copying the fields for each request. Call only methods that keep no state."""
    return serializer_class()


def validate_body(request: Request, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
    try:
        return dict(get_shared_serializer(serializer_class).run_validation(request.data))
    except ValidationError as error:
        raise ValidationError(as_serializer_error(error)) from error


def get_client_address(request: HttpRequest) -> str:
    """Returns the last X-Forwarded-For entry, the only one that a client cannot choose."""
    addresses: str = request.headers.get("X-Forwarded-For", request.META.get("REMOTE_ADDR", ""))
    return addresses.split(",")[-1].strip()
