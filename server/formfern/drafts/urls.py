from django.urls import path

from formfern.drafts import views

urlpatterns = [path("ai/draft", views.DraftView.as_view())]
