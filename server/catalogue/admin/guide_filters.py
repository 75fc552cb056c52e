from datetime import timedelta

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import timezone

from catalogue.models import Guide, ImageKind, Step

MAX_VERIFICATION_AGE = timedelta(days=90)


class VerificationFilter(admin.SimpleListFilter):
    title = "last check"
    parameter_name = "verified"

    def lookups(self, request: HttpRequest, model_admin: object) -> list[tuple[str, str]]:
        return [
            ("never", "Never checked"),
            ("expired", f"Checked over {MAX_VERIFICATION_AGE.days} days ago"),
        ]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Guide]) -> QuerySet[Guide]:
        if self.value() == "never":
            return queryset.filter(verified_on=None)
        if self.value() == "expired":
            return queryset.filter(verified_on__lt=timezone.localdate() - MAX_VERIFICATION_AGE)
        return queryset


class IllustrationFilter(admin.SimpleListFilter):
    title = "pictures"
    parameter_name = "has_illustrations"

    def lookups(self, request: HttpRequest, model_admin: object) -> list[tuple[str, str]]:
        return [("yes", "Still has drawings")]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Guide]) -> QuerySet[Guide]:
        if self.value() == "yes":
            illustrated_steps = Step.objects.filter(image_kind=ImageKind.ILLUSTRATION)
            return queryset.filter(pk__in=illustrated_steps.values("guide"))
        return queryset
