"""Development settings: the production settings, with the fakes and without Redis."""

from dev import store_credentials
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
CELERY_BROKER_URL = "memory://localhost/"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True

GOOGLE_PLAY_SERVICE_ACCOUNT = store_credentials.build_service_account()
APP_STORE_CLIENT_CLASS = "dev.app_store_client.LocalAppStoreClient"
APP_STORE_PRIVATE_KEY = store_credentials.encode_private_key(store_credentials.APP_STORE_API_KEY)
APP_STORE_KEY_ID = APP_STORE_ISSUER_ID = "development"
APP_STORE_ROOT_CERTIFICATES = store_credentials.build_certificate_chain()[-1:]
APP_STORE_CHECKS_REVOCATION = False

# The preview signs in through a popup, which this policy would cut off from its opener.
SECURE_CROSS_ORIGIN_OPENER_POLICY = None
