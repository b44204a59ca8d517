"""Production settings, read from the environment. A variable without a default is required."""

from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import environ

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY: str = env.str("SECRET_KEY")
# Fernet keys for stored Google tokens. The first one encrypts; all of them decrypt.
TOKEN_ENCRYPTION_KEYS: list[str] = env.list("TOKEN_ENCRYPTION_KEYS")

PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS: list[str] = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])
APP_REDIRECT_URIS = ["app.formfern://oauth"]

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "allauth",
    "allauth.account",
    "allauth.socialaccount",
    "allauth.socialaccount.providers.google",
    "rest_framework",
    "drf_spectacular",
    "formfern.accounts",
    "formfern.billing",
    "formfern.checkins",
    "formfern.drafts",
    "formfern.forms",
    "formfern.images",
    "formfern.notifications",
    "formfern.responses",
    "formfern.submissions",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    # allauth reads request.session. Nothing writes to it, so no cookie is ever set.
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "allauth.account.middleware.AccountMiddleware",
]
ROOT_URLCONF = "formfern.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
TIME_ZONE = "UTC"
USE_I18N = False

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = PUBLIC_URL.startswith("https://")
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 31_536_000
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_ENGINE = "django.contrib.sessions.backends.signed_cookies"
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

DATABASES: dict[str, dict[str, Any]] = {"default": env.db("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 5,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL: str = env.str("REDIS_URL")
CACHES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "formfern.core.cache.FailOpenRedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {"socket_connect_timeout": 0.25, "socket_timeout": 0.25},
    }
}
CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, "socket_connect_timeout": 1}]},
    }
}
CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_IGNORE_RESULT = True
# Without Redis the webhook fails at once instead of holding a thread, and Pub/Sub redelivers.
CELERY_BROKER_TRANSPORT_OPTIONS = {"socket_connect_timeout": 1, "max_retries": 0}
CELERY_BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": interval}
    for task_name, interval in {
        "formfern.accounts.tasks.delete_expired_sign_in_records": timedelta(hours=1),
        "formfern.billing.tasks.refresh_stale_entitlements": timedelta(hours=1),
        "formfern.forms.tasks.delete_expired_form_creations": timedelta(hours=1),
        "formfern.images.tasks.delete_expired_images": timedelta(minutes=5),
        "formfern.notifications.tasks.delete_unused_records": timedelta(hours=1),
        "formfern.notifications.tasks.renew_expiring_watches": timedelta(hours=1),
    }.items()
}

STORAGES = {
    "default": {
        "BACKEND": env.str("STORAGE_BACKEND", "django.core.files.storage.FileSystemStorage"),
        "OPTIONS": env.json("STORAGE_OPTIONS", default={}),
    }
}
MEDIA_ROOT: str = env.str("MEDIA_ROOT", str(BASE_DIR / "media"))

AUTH_USER_MODEL = "accounts.User"
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(hours=1),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}

GOOGLE_CLIENT_ID: str = env.str("GOOGLE_CLIENT_ID")
GOOGLE_CLIENT_SECRET: str = env.str("GOOGLE_CLIENT_SECRET")
GOOGLE_ACCOUNTS_URL: str = env.str("GOOGLE_ACCOUNTS_URL", "https://accounts.google.com")
GOOGLE_OAUTH_URL: str = env.str("GOOGLE_OAUTH_URL", "https://oauth2.googleapis.com")
GOOGLE_APIS_URL: str = env.str("GOOGLE_APIS_URL", "https://www.googleapis.com")
GOOGLE_FORMS_URL: str = env.str("GOOGLE_FORMS_URL", "https://forms.googleapis.com")
GOOGLE_DOCS_URL: str = env.str("GOOGLE_DOCS_URL", "https://docs.google.com")
GOOGLE_SHORT_LINK_URLS: dict[str, str] = {
    "forms.gle": env.str("GOOGLE_FORMS_GLE_URL", "https://forms.gle"),
    "goo.gl": env.str("GOOGLE_GOO_GL_URL", "https://goo.gl"),
}

PRO_PRODUCT_IDS: list[str] = env.list("PRO_PRODUCT_IDS", default=["pro_monthly", "pro_yearly"])
# The Android package name and the iOS bundle id.
STORE_APPLICATION_ID: str = env.str("STORE_APPLICATION_ID", "app.formfern")
GOOGLE_PLAY_URL: str = env.str("GOOGLE_PLAY_URL", "https://androidpublisher.googleapis.com")
# The content of the service account's JSON key file.
GOOGLE_PLAY_SERVICE_ACCOUNT: dict[str, str] = env.json("GOOGLE_PLAY_SERVICE_ACCOUNT", default={})
APP_STORE_PRIVATE_KEY: str = env.str("APP_STORE_PRIVATE_KEY", "", multiline=True)
APP_STORE_KEY_ID: str = env.str("APP_STORE_KEY_ID", "")
APP_STORE_ISSUER_ID: str = env.str("APP_STORE_ISSUER_ID", "")
APP_STORE_APPLE_ID: int = env.int("APP_STORE_APPLE_ID", default=0)
# App Review and TestFlight make sandbox purchases with the release build.
APP_STORE_ACCEPTS_SANDBOX: bool = env.bool("APP_STORE_ACCEPTS_SANDBOX", default=True)
APP_STORE_ROOT_CERTIFICATES = [
    Path(path).read_bytes() for path in env.list("APP_STORE_ROOT_CERTIFICATE_PATHS", default=[])
]
APP_STORE_CHECKS_REVOCATION = True
APP_STORE_CLIENT_CLASS = "appstoreserverlibrary.api_client.AppStoreServerAPIClient"

# Without the topic and the push subscription's service account, notifications are unavailable.
PUBSUB_TOPIC: str = env.str("PUBSUB_TOPIC", "")
PUBSUB_SERVICE_ACCOUNT: str = env.str("PUBSUB_SERVICE_ACCOUNT", "")
PUBSUB_AUDIENCE: str = env.str("PUBSUB_AUDIENCE", f"{PUBLIC_URL}/webhooks/pubsub")
PUSH_BACKEND: str = env.str("PUSH_BACKEND", "formfern.notifications.push.ChannelsPushBackend")

DEFAULT_FROM_EMAIL: str = env.str(
    "DEFAULT_FROM_EMAIL", f"Formfern <notifications@{urlsplit(PUBLIC_URL).hostname}>"
)
EMAIL_BACKEND: str = env.str("EMAIL_BACKEND", "django.core.mail.backends.smtp.EmailBackend")
EMAIL_HOST: str = env.str("EMAIL_HOST", "localhost")
EMAIL_PORT: int = env.int("EMAIL_PORT", default=587)
EMAIL_HOST_USER: str = env.str("EMAIL_HOST_USER", "")
EMAIL_HOST_PASSWORD: str = env.str("EMAIL_HOST_PASSWORD", "")
EMAIL_USE_TLS: bool = env.bool("EMAIL_USE_TLS", default=True)
EMAIL_TIMEOUT = 30

# A chat-completions endpoint. Without all three, the server reports that drafting is not set up.
DRAFT_API_URL: str = env.str("DRAFT_API_URL", "").rstrip("/")
DRAFT_API_KEY: str = env.str("DRAFT_API_KEY", "")
DRAFT_MODEL: str = env.str("DRAFT_MODEL", "")

ACCOUNT_USER_MODEL_USERNAME_FIELD = None
ACCOUNT_LOGIN_METHODS = {"email"}
ACCOUNT_SIGNUP_FIELDS = ["email*"]
SOCIALACCOUNT_PROVIDERS = {
    "google": {
        "APP": {"client_id": GOOGLE_CLIENT_ID, "secret": GOOGLE_CLIENT_SECRET},
        "AUTHORIZE_URL": f"{GOOGLE_ACCOUNTS_URL}/o/oauth2/v2/auth",
        "ACCESS_TOKEN_URL": f"{GOOGLE_OAUTH_URL}/token",
        "IDENTITY_URL": f"{GOOGLE_APIS_URL}/oauth2/v2/userinfo",
        "CERTS_URL": f"{GOOGLE_APIS_URL}/oauth2/v1/certs",
        "ID_TOKEN_ISSUER": "https://accounts.google.com",
    }
}

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "formfern.accounts.authentication.DeviceSessionAuthentication"
    ],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["formfern.core.json.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["formfern.core.json.JsonRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "formfern.core.error_handlers.handle_api_exception",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Formfern API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "CAMELIZE_NAMES": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enum_id_removal",
        "formfern.core.schema.add_error_responses",
    ],
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
}
