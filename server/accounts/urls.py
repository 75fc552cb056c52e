from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/code", views.CodeView.as_view()),
    path("auth/verify", views.VerifyView.as_view()),
    path("auth/logout", views.LogoutView.as_view()),
    path("auth/logout-others", views.LogoutOthersView.as_view()),
    path("account", views.AccountView.as_view()),
    path("account/status", views.AccountStatusView.as_view()),
    path("health/sms", views.SmsHealthView.as_view()),
]
