"""The files that let iOS and Android open /g/ links in the app."""

from django.conf import settings
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe


@require_safe
def render_apple_association(request: HttpRequest) -> JsonResponse:
    app_details = {
        "appIDs": [f"{settings.APPLE_TEAM_ID}.{settings.APP_ID}"],
        "components": [{"/": "/g/*"}],
    }
    return JsonResponse({"applinks": {"details": [app_details] if settings.APPLE_TEAM_ID else []}})


@require_safe
def render_android_association(request: HttpRequest) -> JsonResponse:
    fingerprints = settings.ANDROID_CERTIFICATE_FINGERPRINTS
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.APP_ID,
            "sha256_cert_fingerprints": fingerprints,
        },
    }
    return JsonResponse([statement] if fingerprints else [], safe=False)
