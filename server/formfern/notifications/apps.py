from django.apps import AppConfig


class NotificationsConfig(AppConfig):
    name = "formfern.notifications"

    def ready(self) -> None:
        from formfern.notifications import signals  # noqa: F401
