from django.urls import path

from catalogue import views

urlpatterns = [
    path("catalogue", views.CatalogueView.as_view()),
    path("guides/<slug:slug>", views.GuideView.as_view()),
]
