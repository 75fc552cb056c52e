from django.urls import path

from member_guides import views

urlpatterns = [
    path("progress", views.ProgressListView.as_view()),
    path("progress/<uuid:guide_id>", views.ProgressDetailView.as_view()),
    path("saved", views.SavedListView.as_view()),
    path("saved/<uuid:guide_id>", views.SavedDetailView.as_view()),
    path("feedback", views.FeedbackView.as_view()),
]
