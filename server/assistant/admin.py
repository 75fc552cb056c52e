from django.contrib import admin
from django.http import HttpRequest

from assistant.models import Explanation


@admin.register(Explanation)
class ExplanationAdmin(admin.ModelAdmin[Explanation]):
    fields = ["step_text", "text", "guide_version", "created_at"]
    readonly_fields = ["step_text", "guide_version", "created_at"]
    list_display = ["__str__", "step_text", "text"]
    list_select_related = ["step__guide__organisation"]
    ordering = ["step__guide__slug", "step__index"]
    search_fields = ["step__guide__title", "text"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False
