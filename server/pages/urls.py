from django.urls import path, re_path

from pages import link_association, operator, views

urlpatterns = [
    path("", views.render_home_page),
    # Ignores whatever follows the slug, such as the full stop of a sentence.
    re_path(r"^[gG]/(?P<slug>[\w-]*)", views.render_guide_page),
    path("privacy", views.render_privacy_page),
    path("operator", operator.OperatorView.as_view()),
    path(".well-known/apple-app-site-association", link_association.render_apple_association),
    path(".well-known/assetlinks.json", link_association.render_android_association),
]
