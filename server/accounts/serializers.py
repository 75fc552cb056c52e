import re
from typing import Any

from rest_framework import serializers

from accounts.models import SpeechRate, TextBoost
from accounts.selectors.members import Account
from core.errors import ApiError, ErrorCode

UK_MOBILE_PATTERN = re.compile(r"\+447[0-9]{9}")


class PhoneNumberSerializer(serializers.Serializer[Any]):
    phoneE164 = serializers.CharField(source="phone_e164", allow_blank=True, trim_whitespace=False)

    def validate_phoneE164(self, phone_e164: str) -> str:
        if not UK_MOBILE_PATTERN.fullmatch(phone_e164):
            raise ApiError(ErrorCode.INVALID_PHONE_NUMBER, "phoneE164 must be +447 and 9 digits.")
        return phone_e164


class VerificationSerializer(PhoneNumberSerializer):
    code = serializers.RegexField(r"^[0-9]{6}$")


class ResendCooldownSerializer(serializers.Serializer[Any]):
    resendAfterSeconds = serializers.IntegerField()


class MemberSerializer(serializers.Serializer[Account]):
    id = serializers.UUIDField(source="member.id")
    phoneE164 = serializers.CharField(source="member.phone_e164")
    createdAt = serializers.DateTimeField(source="member.created_at")
    statsEnabled = serializers.BooleanField(source="member.stats_enabled")
    textBoost = serializers.ChoiceField(TextBoost.choices, source="member.text_boost")
    speechRate = serializers.ChoiceField(SpeechRate.choices, source="member.speech_rate")
    otherSessionCount = serializers.IntegerField(source="other_session_count")


class SettingsSerializer(serializers.Serializer[Any]):
    statsEnabled = serializers.BooleanField(source="stats_enabled", required=False)
    textBoost = serializers.ChoiceField(TextBoost.choices, source="text_boost", required=False)
    speechRate = serializers.ChoiceField(SpeechRate.choices, source="speech_rate", required=False)


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    member = MemberSerializer()


class MemberReferenceSerializer(serializers.Serializer[Any]):
    memberId = serializers.UUIDField(source="member_id")


class AccountStatusSerializer(serializers.Serializer[Any]):
    isOpen = serializers.BooleanField()


class ChangeQuerySerializer(serializers.Serializer[Any]):
    ageMs = serializers.IntegerField(
        source="age_ms",
        min_value=0,
        default=0,
        help_text="Milliseconds since the member made the change.",
    )
