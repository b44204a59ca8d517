from django.urls import path

from formfern.submissions import views

urlpatterns = [
    path("forms/<slug:form_id>/responderRules", views.ResponderRulesView.as_view()),
    path("forms/<slug:form_id>/submissions", views.SubmissionsView.as_view()),
]
