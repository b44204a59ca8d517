from django.urls import path

from formfern.accounts import views

urlpatterns = [
    path("auth/start", views.SignInStartView.as_view()),
    path("auth/authorize", views.AuthorizeView.as_view(), name="authorize"),
    path("auth/google/callback", views.GoogleCallbackView.as_view(), name="google_callback"),
    path("auth/callback", views.CodeExchangeView.as_view()),
    path("auth/refresh", views.SessionRefreshView.as_view()),
    path("auth/signout", views.SignOutView.as_view()),
    path("account", views.AccountView.as_view()),
]
