from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from assistant.serializers import (
    ExplanationSerializer,
    QuerySerializer,
    StepReferenceSerializer,
    SuggestionListSerializer,
)
from assistant.services import explain_step, suggest_guides
from core.views import PublicAPIView


class AskView(PublicAPIView):
    @extend_schema(request=QuerySerializer, responses=SuggestionListSerializer)
    def post(self, request: Request) -> Response:
        serializer = QuerySerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        suggestions = suggest_guides(serializer.validated_data["text"])
        return Response(SuggestionListSerializer({"suggestions": suggestions}).data)


class ExplainView(PublicAPIView):
    @extend_schema(request=StepReferenceSerializer, responses=ExplanationSerializer)
    def post(self, request: Request) -> Response:
        serializer = StepReferenceSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        text = explain_step(**serializer.validated_data)
        return Response(ExplanationSerializer({"text": text}).data)
