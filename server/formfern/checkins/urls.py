from django.urls import path

from formfern.checkins import views

urlpatterns = [path("forms/<slug:form_id>/checkIns", views.CheckInsView.as_view())]
