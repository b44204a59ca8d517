from django.urls import path

from formfern.forms import views

urlpatterns = [
    path("forms/<slug:form_id>", views.FormView.as_view()),
]
