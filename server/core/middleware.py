from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.deprecation import MiddlewareMixin

from core.exception_handler import handle_exception, is_html_preferred


class DefaultNoStoreMiddleware(MiddlewareMixin):
    """Forbids caching unless a view sets Cache-Control, so member data is never stored."""

    def process_response(self, request: HttpRequest, response: HttpResponse) -> HttpResponse:
        response.headers.setdefault("Cache-Control", "no-store")
        return response


class DatabaseErrorMiddleware(MiddlewareMixin):
    """Returns a 503 for a database failure in the admin and the web pages, as DRF views do."""

    def process_exception(self, request: HttpRequest, exception: Exception) -> HttpResponse | None:
        response = handle_exception(exception, context={})
        if response is not None and is_html_preferred(request):
            return render(request, "pages/service_unavailable.html", status=response.status_code)
        return response
