from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member
from accounts.members import delete_member, update_member
from accounts.rate_limits import RESEND_COOLDOWN
from accounts.serializers import (
    MemberSerializer,
    PhoneNumberSerializer,
    ResendCooldownSerializer,
    SessionSerializer,
    SettingsSerializer,
    VerificationSerializer,
)
from accounts.sign_in import request_sign_in_code, verify_sign_in_code
from config.api import PublicAPIView, get_client_address, validate_body


class CodeView(PublicAPIView):
    @extend_schema(request=PhoneNumberSerializer, responses={202: ResendCooldownSerializer})
    def post(self, request: Request) -> Response:
        body = validate_body(request, PhoneNumberSerializer)
        request_sign_in_code(client_address=get_client_address(request), **body)
        return Response({"resendAfterSeconds": RESEND_COOLDOWN.seconds}, status.HTTP_202_ACCEPTED)


class VerifyView(PublicAPIView):
    @extend_schema(request=VerificationSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        token, member = verify_sign_in_code(**validate_body(request, VerificationSerializer))
        return Response(SessionSerializer({"token": token, "member": member}).data)


class LogoutView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        get_member(request).sessiontoken_set.filter(token_hash=request.auth).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(APIView):
    @extend_schema(responses=MemberSerializer)
    def get(self, request: Request) -> Response:
        return Response(MemberSerializer(get_member(request)).data)

    @extend_schema(request=SettingsSerializer, responses=MemberSerializer)
    def patch(self, request: Request) -> Response:
        body = validate_body(request, SettingsSerializer)
        return Response(MemberSerializer(update_member(get_member(request), body)).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_member(get_member(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
