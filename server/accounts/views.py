from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.requests import MemberRequest, parse_change
from accounts.selectors.members import get_account, is_account_open
from accounts.selectors.rate_limits import RESEND_COOLDOWN
from accounts.selectors.sms_health import check_sms_health
from accounts.serializers import (
    AccountStatusSerializer,
    ChangeQuerySerializer,
    MemberReferenceSerializer,
    MemberSerializer,
    PhoneNumberSerializer,
    ResendCooldownSerializer,
    SessionSerializer,
    SettingsSerializer,
    VerificationSerializer,
)
from accounts.services.members import delete_member, update_settings
from accounts.services.sessions import revoke_other_sessions, revoke_session
from accounts.services.sign_in import request_sign_in_code, verify_sign_in_code
from core.client_ip import get_client_ip
from core.health import HealthSerializer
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
        token, session = verify_sign_in_code(**serializer.validated_data)
        return Response(SessionSerializer({"token": token, "member": get_account(session)}).data)


class LogoutView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: MemberRequest) -> Response:
        revoke_session(request.auth)
        return Response(status=status.HTTP_204_NO_CONTENT)


class LogoutOthersView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: MemberRequest) -> Response:
        revoke_other_sessions(request.auth)
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(APIView):
    @extend_schema(responses=MemberSerializer)
    def get(self, request: MemberRequest) -> Response:
        return Response(MemberSerializer(get_account(request.auth)).data)

    @extend_schema(
        parameters=[ChangeQuerySerializer], request=SettingsSerializer, responses=MemberSerializer
    )
    def patch(self, request: MemberRequest) -> Response:
        serializer = SettingsSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        update_settings(change=parse_change(request), field_values=serializer.validated_data)
        return Response(MemberSerializer(get_account(request.auth)).data)

    @extend_schema(responses={204: None})
    def delete(self, request: MemberRequest) -> Response:
        delete_member(request.user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountStatusView(PublicAPIView):
    @extend_schema(request=MemberReferenceSerializer, responses=AccountStatusSerializer)
    def post(self, request: Request) -> Response:
        serializer = MemberReferenceSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        return Response({"isOpen": is_account_open(**serializer.validated_data)})


class SmsHealthView(PublicAPIView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        check_sms_health()
        return Response({"status": "ok"})
