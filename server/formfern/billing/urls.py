from django.urls import path

from formfern.billing import views

urlpatterns = [
    path("entitlement", views.EntitlementView.as_view()),
    path("entitlement/verify", views.PurchaseVerificationView.as_view()),
]
