from django.apps import AppConfig


class DevelopmentConfig(AppConfig):
    name = "dev"

    def ready(self) -> None:
        from dev import signals  # noqa: F401
