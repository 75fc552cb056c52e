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
    last_used_on = models.DateField(default=timezone.localdate)

    def __str__(self) -> str:
        return f"Session of member {self.member_id}"


class ChangeRecord(models.Model):
    """When one device last changed one subject, such as a setting or a saved guide."""

    member = models.ForeignKey(Member, on_delete=models.CASCADE, db_index=False)
    subject = models.CharField(max_length=64)
    # Not a foreign key, because the change still counts after the device has signed out.
    token_hash = models.CharField(max_length=64)
    changed_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="change_record_unique", fields=["member", "subject", "token_hash"]
            )
        ]

    def __str__(self) -> str:
        return f"Change to {self.subject}"


class SignInCode(models.Model):
    phone_e164 = models.CharField(max_length=13, db_index=True)
    client_ip_hash = models.CharField(max_length=64, default="")
    # Empty until the worker passes a code to the SMS gateway, and again if the gateway refuses it.
    code_hash = models.CharField(max_length=64, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)

    def __str__(self) -> str:
        return f"Sign-in code {self.pk}"


class CodeRequest(models.Model):
    """Counts one SMS towards the rate limits. It outlives the account, so it holds only hashes."""

    phone_hash = models.CharField(max_length=64, db_index=True)
    client_ip_hash = models.CharField(max_length=64, db_index=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return f"Code request {self.pk}"


class SmsStatus(models.Model):
    """A single row. Locking it serialises the rate-limit checks of all processes."""

    # The time of the first code request since the gateway last confirmed an SMS.
    unsent_since = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return f"SMS status with unsent_since={self.unsent_since}"
