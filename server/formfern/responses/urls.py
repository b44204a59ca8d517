from django.urls import path

from formfern.responses import views

urlpatterns = [
    path("forms/<slug:form_id>/responses", views.ResponseListView.as_view()),
]
