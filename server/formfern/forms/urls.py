from django.urls import path

from formfern.forms import views

urlpatterns = [
    path("forms", views.FormCreationView.as_view()),
    path("forms/<slug:form_id>", views.FormView.as_view()),
    path("forms/<slug:form_id>/batchUpdate", views.BatchUpdateView.as_view()),
    path("forms/<slug:form_id>/publishState", views.PublishStateView.as_view()),
    path("forms/<slug:form_id>/overview", views.FormOverviewView.as_view()),
    path("drive/forms", views.DriveFormListView.as_view()),
    path("imports", views.FormImportView.as_view()),
]
