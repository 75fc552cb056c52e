from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from django.utils.deprecation import MiddlewareMixin

from core.exception_handler import handle_exception


class DefaultNoStoreMiddleware:
    """Forbids caching unless a view sets Cache-Control, so member data is never stored."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        response = self.get_response(request)
        response.headers.setdefault("Cache-Control", "no-store")
        return response


class ApiErrorMiddleware(MiddlewareMixin):
    """Applies the API's exception handler to other views, so a database failure is a 503."""

    def process_exception(self, request: HttpRequest, exception: Exception) -> HttpResponse | None:
        return handle_exception(exception, context={})
