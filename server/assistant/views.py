from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from assistant.explanations import explain_step
from assistant.serializers import (
    ExplanationSerializer,
    QuerySerializer,
    StepReferenceSerializer,
    SuggestionListSerializer,
)
from assistant.suggestions import suggest_guides
from config.api import PublicAPIView, validate_body


class AskView(PublicAPIView):
    @extend_schema(request=QuerySerializer, responses=SuggestionListSerializer)
    def post(self, request: Request) -> Response:
        suggestions = suggest_guides(validate_body(request, QuerySerializer)["text"])
        return Response(SuggestionListSerializer({"suggestions": suggestions}).data)


class ExplainView(PublicAPIView):
    @extend_schema(request=StepReferenceSerializer, responses=ExplanationSerializer)
    def post(self, request: Request) -> Response:
        return Response({"text": explain_step(**validate_body(request, StepReferenceSerializer))})
