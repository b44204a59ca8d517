from django.urls import path

from formfern.notifications import views

urlpatterns = [
    path("watches", views.WatchListView.as_view()),
    path("watches/<uuid:registration_id>", views.WatchView.as_view()),
    path("webhooks/pubsub", views.PubSubWebhookView.as_view()),
    path("unsubscribe", views.handle_unsubscribe_request, name="unsubscribe"),
]
