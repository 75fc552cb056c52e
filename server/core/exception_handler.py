"""Converts every failure to the API's `{code, detail, fields?}` shape."""

import logging
from typing import Any

from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.vary import vary_on_headers
from rest_framework import exceptions

from core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

ERROR_CODES_BY_EXCEPTION_TYPE: dict[type[Exception], ErrorCode] = {
    exceptions.ParseError: ErrorCode.VALIDATION_ERROR,
    exceptions.AuthenticationFailed: ErrorCode.NOT_AUTHENTICATED,
    exceptions.NotAuthenticated: ErrorCode.NOT_AUTHENTICATED,
    exceptions.MethodNotAllowed: ErrorCode.METHOD_NOT_ALLOWED,
    exceptions.NotAcceptable: ErrorCode.NOT_ACCEPTABLE,
    exceptions.UnsupportedMediaType: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
}


def build_error_response(error: ApiError) -> JsonResponse:
    body: dict[str, object] = {"code": error.error_code.code, "detail": error.detail}
    if error.fields is not None:
        body["fields"] = error.fields
    response = JsonResponse(body, status=error.error_code.status_code)
    if error.retry_after_seconds is not None:
        response["Retry-After"] = error.retry_after_seconds
    if error.error_code is ErrorCode.NOT_AUTHENTICATED:
        response["WWW-Authenticate"] = "Bearer"
    return response


def convert_exception(exception: Exception) -> ApiError | None:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, exceptions.ValidationError):
        detail = "The request failed validation."
        return ApiError(ErrorCode.VALIDATION_ERROR, detail, fields=exception.detail)
    if isinstance(exception, OperationalError | InterfaceError):
        # The message's later lines can quote the SQL statement, and with it a phone number.
        logger.error("Database request failed: %s", str(exception).partition("\n")[0])
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")
    if error_code := ERROR_CODES_BY_EXCEPTION_TYPE.get(type(exception)):
        return ApiError(error_code, str(exception))
    return None


def handle_exception(exception: Exception, context: dict[str, Any]) -> JsonResponse | None:
    """DRF's exception handler. Returning None re-raises `exception` as a server error."""
    error = convert_exception(exception)
    return build_error_response(error) if error else None


def is_html_preferred(request: HttpRequest) -> bool:
    return request.get_preferred_type(["application/json", "text/html"]) == "text/html"


@csrf_exempt
@vary_on_headers("Accept")
def handle_unknown_path(request: HttpRequest) -> HttpResponse:
    if is_html_preferred(request):
        return render(request, "pages/not_found.html", status=404)
    detail = f"No route matches path={request.path!r}."
    return build_error_response(ApiError(ErrorCode.NOT_FOUND, detail))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.SERVER_ERROR, "Unexpected server error."))
