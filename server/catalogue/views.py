from django.http import HttpResponse, HttpResponseBase
from django.utils.cache import get_conditional_response
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from catalogue import documents
from catalogue.selectors import get_content_revision
from catalogue.serializers import CatalogueSerializer, GuideSerializer
from core.views import PublicAPIView


def build_document_response(request: Request, document: documents.Document) -> HttpResponseBase:
    headers = {"ETag": document.etag, "Cache-Control": "no-cache"}
    response = HttpResponse(document.body, content_type="application/json", headers=headers)
    return get_conditional_response(request, etag=document.etag, response=response) or response


class CatalogueView(PublicAPIView):
    @extend_schema(responses={200: CatalogueSerializer, 304: None})
    def get(self, request: Request) -> HttpResponseBase:
        return build_document_response(request, documents.render_catalogue(get_content_revision()))


class GuideView(PublicAPIView):
    @extend_schema(responses={200: GuideSerializer, 304: None})
    def get(self, request: Request, slug: str) -> HttpResponseBase:
        document = documents.render_guide(get_content_revision(), slug)
        return build_document_response(request, document)
