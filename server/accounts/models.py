import uuid

from django.db import models
from django.utils import timezone


class TextBoost(models.TextChoices):
    OFF = "off"
    LARGE = "large"
    XLARGE = "xlarge"


class SpeechRate(models.TextChoices):
    SLOW = "slow"
    NORMAL = "normal"


class Member(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    phone_e164 = models.CharField(max_length=13, unique=True)
    created_at = models.DateTimeField(default=timezone.now)
    stats_enabled = models.BooleanField(default=True)
    text_boost = models.CharField(max_length=6, choices=TextBoost, default=TextBoost.OFF)
    speech_rate = models.CharField(max_length=6, choices=SpeechRate, default=SpeechRate.NORMAL)

    # Read by DRF's IsAuthenticated permission.
    is_authenticated = True

    def __str__(self) -> str:
        return f"Member {self.id}"


class SessionToken(models.Model):
    """One signed-in device."""

    token_hash = models.CharField(primary_key=True, max_length=64)
    member = models.ForeignKey(Member, on_delete=models.CASCADE)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Session of member {self.member_id}"


class SignInCode(models.Model):
    phone_e164 = models.CharField(max_length=13, db_index=True)
    # Empty until the worker generates the code.
    code_hash = models.CharField(max_length=64, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    is_sent = models.BooleanField(default=False)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)

    def __str__(self) -> str:
        return f"Sign-in code {self.pk}"


class CodeRequest(models.Model):
    """A rate-limit record. It outlives the account, so it holds keyed hashes only."""

    phone_hash = models.CharField(max_length=64, db_index=True)
    address_hash = models.CharField(max_length=64, db_index=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return f"Code request {self.pk}"
