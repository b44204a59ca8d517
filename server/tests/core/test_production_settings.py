import os
import secrets
import subprocess
import sys

import pytest
from cryptography.fernet import Fernet
from django.conf import settings

REQUIRED_ENVIRONMENT = {
    "PUBLIC_URL": "https://localhost",
    "SECRET_KEY": secrets.token_urlsafe(50),
    "TOKEN_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
    "DATABASE_URL": os.environ["DATABASE_URL"],
    "REDIS_URL": "unix:///nonexistent/redis.sock",
    "GOOGLE_CLIENT_ID": "client-id",
    "GOOGLE_CLIENT_SECRET": "client-secret",
}


def run_deployment_check(environment):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"]
    return subprocess.run(
        command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )


def test_deployment_check_is_clean():
    result = run_deployment_check(REQUIRED_ENVIRONMENT)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "TOKEN_ENCRYPTION_KEYS", "GOOGLE_CLIENT_SECRET"])
def test_server_refuses_to_start_without_a_secret(name):
    environment = {key: value for key, value in REQUIRED_ENVIRONMENT.items() if key != name}

    assert f"Set the {name} environment variable" in run_deployment_check(environment).stderr
