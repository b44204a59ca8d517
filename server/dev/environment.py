"""The environment that points the server at the local fakes. None of these values is a secret."""

import json
import os

FAKES_URL = os.environ.get("FAKES_URL", "http://127.0.0.1:8010")
PREVIEW_PORT = os.environ.get("PREVIEW_PORT", "5173")

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgres:///formfern",
    "PUBLIC_URL": "http://127.0.0.1:8000",
    "ALLOWED_HOSTS": "localhost,127.0.0.1",
    "SECRET_KEY": "development-only-key-that-signs-nothing-of-value-0123456789",
    "TOKEN_ENCRYPTION_KEYS": "ZGV2ZWxvcG1lbnQtb25seS1mZXJuZXQta2V5LTAwMDA=",
    "REDIS_URL": "",
    "GOOGLE_CLIENT_ID": "formfern-development.apps.googleusercontent.com",
    "GOOGLE_CLIENT_SECRET": "development-client-secret",
    "GOOGLE_ACCOUNTS_URL": FAKES_URL,
    "GOOGLE_OAUTH_URL": FAKES_URL,
    "GOOGLE_APIS_URL": FAKES_URL,
    "GOOGLE_FORMS_URL": FAKES_URL,
    "GOOGLE_DOCS_URL": FAKES_URL,
    "GOOGLE_PLAY_URL": FAKES_URL,
    "GOOGLE_FORMS_GLE_URL": f"{FAKES_URL}/forms.gle",
    "GOOGLE_GOO_GL_URL": f"{FAKES_URL}/goo.gl",
    "PUBSUB_TOPIC": "projects/formfern-development/topics/form-events",
    "PUBSUB_SERVICE_ACCOUNT": "pubsub-push@formfern-development.iam.gserviceaccount.com",
    "EMAIL_BACKEND": "django.core.mail.backends.console.EmailBackend",
    "DRAFT_API_URL": f"{FAKES_URL}/model/v1",
    "DRAFT_API_KEY": "development-model-key",
    "DRAFT_MODEL": "fake-model",
}


def apply_default_environment() -> None:
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)


if __name__ == "__main__":
    print(json.dumps(DEFAULT_ENVIRONMENT))
