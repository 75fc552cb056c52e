from django.urls import path

from assistant import views

urlpatterns = [
    path("ask", views.AskView.as_view()),
    path("explain", views.ExplainView.as_view()),
]
