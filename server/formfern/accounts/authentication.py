from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from formfern.accounts.models import DeviceSession, User
from formfern.accounts.sessions import authenticate_access_token


class DeviceSessionAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, DeviceSession] | None:
        scheme, _, access_token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        device_session = authenticate_access_token(access_token)
        return device_session.user, device_session


class DeviceSessionAuthenticationScheme(OpenApiAuthenticationExtension):
    target_class = DeviceSessionAuthentication
    name = "bearerAuth"

    def get_security_definition(self, auto_schema: object) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
