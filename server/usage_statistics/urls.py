from django.urls import path

from usage_statistics import views

urlpatterns = [path("events", views.EventView.as_view())]
