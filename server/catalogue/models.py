import uuid

from django.contrib.postgres.fields import ArrayField
from django.core.exceptions import ValidationError
from django.core.validators import (
    MaxValueValidator,
    MinValueValidator,
    RegexValidator,
    URLValidator,
)
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Lower
from django.utils import timezone

from catalogue.icons import get_icon_choices

BANKING_TOPIC_SLUG = "banking"
MAX_STEP_COUNT = 50
DEFAULT_GUIDE_SORT_ORDER = 100
MAX_GUIDE_SLUG_LENGTH = 80
MAX_GUIDE_VERSION = 1_000_000
HIGHLIGHT_FIELDS = ("highlight_x", "highlight_y", "highlight_w", "highlight_h")
# Floating-point addition can exceed 1 for a highlight that ends exactly at the image's edge.
MAX_HIGHLIGHT_EXTENT = 1.000001


class Topic(models.Model):
    slug = models.SlugField(primary_key=True)
    name = models.CharField(max_length=60)
    picture = models.ImageField()
    sort_order = models.PositiveSmallIntegerField(default=0)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        ordering = ["sort_order", "name"]

    def __str__(self) -> str:
        return self.name


class Organisation(models.Model):
    slug = models.SlugField(primary_key=True)
    name = models.CharField(max_length=80)
    topic = models.ForeignKey(Topic, on_delete=models.PROTECT)
    logo = models.ImageField()
    independence_note = models.TextField()
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        ordering = [Lower("name")]
        constraints = [
            models.CheckConstraint(
                name="organisation_has_independence_note",
                condition=Q(independence_note__regex=r"\S"),
            )
        ]

    def __str__(self) -> str:
        return self.name

    def clean(self) -> None:
        if self.independence_note and self.name.casefold() not in self.independence_note.casefold():
            raise ValidationError({"independence_note": f"The note must name “{self.name}”."})


class TargetApp(models.Model):
    """An app in which the steps of guides are done."""

    slug = models.SlugField(primary_key=True)
    name = models.CharField(max_length=60)
    android_package = models.CharField(
        max_length=200,
        blank=True,
        validators=[
            RegexValidator(
                r"(?a)^[A-Za-z]\w*(\.[A-Za-z]\w*)+\Z", "Enter a name such as com.example.app."
            )
        ],
    )
    ios_url = models.CharField(
        max_length=300,
        blank=True,
        validators=[
            RegexValidator(r"^[a-z][a-z0-9+.-]*:\S*\Z", "Enter an address such as whatsapp://.")
        ],
    )
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        ordering = ["slug"]
        verbose_name = "app"

    def __str__(self) -> str:
        return f"{self.name} ({self.slug})"


class GuideStatus(models.TextChoices):
    DRAFT = "draft"
    PUBLISHED = "published"
    WITHDRAWN = "withdrawn"


class Platform(models.TextChoices):
    ANY = "any", "Any phone"
    IOS = "ios", "iPhone"
    ANDROID = "android", "Android"


class Guide(models.Model):
    """Texts may be blank in a draft. `catalogue.validation` has the rules for publishing."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    slug = models.SlugField(max_length=MAX_GUIDE_SLUG_LENGTH, unique=True)
    title = models.CharField(max_length=100)
    organisation = models.ForeignKey(Organisation, on_delete=models.PROTECT)
    platform = models.CharField(max_length=7, choices=Platform, default=Platform.ANY)
    target_app = models.ForeignKey(TargetApp, on_delete=models.PROTECT, null=True, blank=True)
    section = models.CharField(max_length=60, blank=True)
    sort_order = models.PositiveSmallIntegerField(default=DEFAULT_GUIDE_SORT_ORDER)
    icon = models.CharField(max_length=60, choices=get_icon_choices, blank=True)
    summary = models.CharField(max_length=300, blank=True)
    warning_text = models.CharField(max_length=300, blank=True)
    prerequisites = ArrayField(models.CharField(max_length=300), default=list, blank=True)
    prerequisite_guides = models.ManyToManyField("self", symmetrical=False, blank=True)
    minutes = models.PositiveSmallIntegerField(
        default=5, validators=[MinValueValidator(1), MaxValueValidator(120)]
    )
    completion_text = models.TextField(blank=True)
    help_text = models.TextField(blank=True)
    help_phone_number = models.CharField(
        max_length=20,
        blank=True,
        validators=[RegexValidator(r"^[0-9][0-9 ]+[0-9]\Z", "Use only digits and spaces.")],
    )
    keywords = ArrayField(models.CharField(max_length=60), default=list, blank=True)
    example_queries = ArrayField(models.CharField(max_length=300), default=list, blank=True)
    counterexample_queries = ArrayField(models.CharField(max_length=300), default=list, blank=True)
    source_references = ArrayField(models.CharField(max_length=500), default=list, blank=True)
    status = models.CharField(max_length=9, choices=GuideStatus, default=GuideStatus.DRAFT)
    # Once true, links and progress may refer to the guide, whatever its status is now.
    has_been_published = models.BooleanField(default=False, editable=False)
    verified_on = models.DateField(null=True, blank=True)
    version = models.PositiveIntegerField(default=1, editable=False)
    updated_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        ordering = ["slug"]

    def __str__(self) -> str:
        return f"{self.organisation}: {self.title}"


class ImageKind(models.TextChoices):
    SCREENSHOT = "screenshot", "Screenshot"
    ILLUSTRATION = "illustration", "Drawing"


class Step(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    guide = models.ForeignKey(Guide, on_delete=models.CASCADE, related_name="steps")
    index = models.PositiveSmallIntegerField(editable=False)
    text = models.TextField(blank=True)
    alt_text = models.TextField(blank=True)
    image = models.ImageField(blank=True)
    image_width = models.PositiveSmallIntegerField(default=0, editable=False)
    image_height = models.PositiveSmallIntegerField(default=0, editable=False)
    image_kind = models.CharField(max_length=12, choices=ImageKind, default=ImageKind.SCREENSHOT)
    image_alt = models.TextField(blank=True)
    highlight_x = models.FloatField(null=True, blank=True)
    highlight_y = models.FloatField(null=True, blank=True)
    highlight_w = models.FloatField(null=True, blank=True)
    highlight_h = models.FloatField(null=True, blank=True)
    password_warning = models.BooleanField(default=False)
    link_url = models.CharField(
        max_length=300,
        blank=True,
        validators=[URLValidator(["https"], message="Enter an address that starts with https://.")],
    )
    # A branch is a labelled button that opens either a later step or another guide.
    branch_label = models.CharField(max_length=60, blank=True)
    branch_step_index = models.PositiveSmallIntegerField(null=True, blank=True)
    branch_guide = models.ForeignKey(
        Guide, on_delete=models.RESTRICT, null=True, blank=True, related_name="+"
    )

    class Meta:
        ordering = ["index"]
        constraints = [
            # Deferred, so that steps can exchange indexes within a transaction.
            models.UniqueConstraint(
                name="step_index_unique",
                fields=["guide", "index"],
                deferrable=models.Deferrable.DEFERRED,
            ),
            models.CheckConstraint(name="step_index_from_one", condition=Q(index__gte=1)),
            models.CheckConstraint(
                name="step_highlight_complete",
                condition=Q(**{f"{field}__isnull": True for field in HIGHLIGHT_FIELDS})
                | Q(**{f"{field}__isnull": False for field in HIGHLIGHT_FIELDS}),
                violation_error_message="The marked button needs all four numbers, or none.",
            ),
            models.CheckConstraint(
                name="step_highlight_within_image",
                condition=Q(
                    highlight_x__range=(0, 1),
                    highlight_y__range=(0, 1),
                    highlight_w__gt=0,
                    highlight_h__gt=0,
                    highlight_w__lte=MAX_HIGHLIGHT_EXTENT - F("highlight_x"),
                    highlight_h__lte=MAX_HIGHLIGHT_EXTENT - F("highlight_y"),
                ),
                violation_error_message=(
                    "The marked button must be inside the picture: x and y at least 0, "
                    "w and h above 0, and x + w and y + h at most 1."
                ),
            ),
        ]

    def __str__(self) -> str:
        return f"Step {self.index}"

    @property
    def highlight(self) -> dict[str, float] | None:
        if self.highlight_x is None:
            return None
        return {key: getattr(self, f"highlight_{key}") for key in "xywh"}


class ContentRevision(models.Model):
    """One row, whose value database triggers replace on every write to the models above."""

    value = models.UUIDField()

    def __str__(self) -> str:
        return str(self.value)
