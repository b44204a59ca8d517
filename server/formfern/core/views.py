from typing import cast

from rest_framework.permissions import AllowAny
from rest_framework.views import APIView

from formfern.accounts.models import DeviceSession, User


class AuthenticatedView(APIView):
    @property
    def device_session(self) -> DeviceSession:
        return cast(DeviceSession, self.request.auth)

    @property
    def user(self) -> User:
        return self.device_session.user


class PublicView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]
