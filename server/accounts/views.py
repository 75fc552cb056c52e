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
from core.client_ip import get_client_ip
from core.views import PublicAPIView


class CodeView(PublicAPIView):
    @extend_schema(request=PhoneNumberSerializer, responses={202: ResendCooldownSerializer})
    def post(self, request: Request) -> Response:
        serializer = PhoneNumberSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        request_sign_in_code(client_ip=get_client_ip(request), **serializer.validated_data)
        return Response({"resendAfterSeconds": RESEND_COOLDOWN.seconds}, status.HTTP_202_ACCEPTED)


class VerifyView(PublicAPIView):
    @extend_schema(request=VerificationSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        serializer = VerificationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        token, member = verify_sign_in_code(**serializer.validated_data)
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
        serializer = SettingsSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        return Response(
            MemberSerializer(update_member(get_member(request), serializer.validated_data)).data
        )

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_member(get_member(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
