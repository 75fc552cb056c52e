from django.contrib import admin
from django.urls import include, path, re_path
from django.views.generic import RedirectView

from core.exception_handler import handle_server_error, handle_unknown_path
from core.health import HealthView

admin.site.site_header = "Tapalong"
admin.site.site_title = "Tapalong editors"
admin.site.index_title = "Guides and reports"
admin.site.site_url = None
admin.site.enable_nav_sidebar = False

urlpatterns = [
    path("", include("catalogue.urls")),
    path("", include("member_guides.urls")),
    path("", include("accounts.urls")),
    path("", include("assistant.urls")),
    path("", include("usage_statistics.urls")),
    path("", include("pages.urls")),
    path("health", HealthView.as_view()),
    path("admin", RedirectView.as_view(pattern_name="admin:index")),
    path("admin/", admin.site.urls),
    re_path("", handle_unknown_path),
]

handler500 = handle_server_error
