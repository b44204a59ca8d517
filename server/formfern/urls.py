from django.urls import include, path

from formfern.core.health import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("formfern.accounts.urls")),
    path("", include("formfern.billing.urls")),
    path("", include("formfern.checkins.urls")),
    path("", include("formfern.drafts.urls")),
    path("", include("formfern.forms.urls")),
    path("", include("formfern.images.urls")),
    path("", include("formfern.notifications.urls")),
    path("", include("formfern.responses.urls")),
    path("", include("formfern.submissions.urls")),
]

handler400 = "formfern.core.error_handlers.handle_bad_request"
handler404 = "formfern.core.error_handlers.handle_not_found"
handler500 = "formfern.core.error_handlers.handle_server_error"
