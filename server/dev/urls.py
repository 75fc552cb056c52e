from django.conf import settings
from django.conf.urls.static import static
from django.db.models import F
from django.http import HttpRequest, JsonResponse
from django.urls import include, path

from config.urls import handler500
from dev.sms import recorded_messages
from usage_statistics.models import DailyCount

__all__ = ["handler500", "urlpatterns"]


def list_messages(request: HttpRequest) -> JsonResponse:
    return JsonResponse(list(recorded_messages), safe=False)


def list_event_counts(request: HttpRequest) -> JsonResponse:
    counts = DailyCount.objects.order_by("pk").values(
        "date", "name", "count", guideId=F("guide"), stepIndex=F("step__index")
    )
    return JsonResponse(list(counts), safe=False)


urlpatterns = [
    path("dev/sms", list_messages),
    path("dev/events", list_event_counts),
    *static(settings.MEDIA_URL, document_root=settings.MEDIA_ROOT),
    path("", include("config.urls")),
]
