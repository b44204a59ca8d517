from django.urls import path

from formfern.images import views

urlpatterns = [
    path("images", views.ImageUploadView.as_view()),
    path("images/<str:file_name>", views.serve_image, name="image"),
]
