"""Development settings: the production settings, with the fakes and without Redis."""

from dev.environment import PREVIEW_PORT, apply_default_environment

apply_default_environment()

from formfern.settings import *  # noqa: E402, F403
from formfern.settings import APP_REDIRECT_URIS, INSTALLED_APPS  # noqa: E402

INSTALLED_APPS = [*INSTALLED_APPS, "dev"]
APP_REDIRECT_URIS = [
    *APP_REDIRECT_URIS,
    f"http://localhost:{PREVIEW_PORT}/oauth.html",
    f"http://127.0.0.1:{PREVIEW_PORT}/oauth.html",
]

CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "OPTIONS": {"MAX_ENTRIES": 10_000},
    }
}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"

# The preview signs in through a popup, which this policy would cut off from its opener.
SECURE_CROSS_ORIGIN_OPENER_POLICY = None
