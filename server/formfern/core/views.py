from typing import cast

from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.views import APIView

from formfern.accounts.models import DeviceSession, User
from formfern.core.rate_limits import RateLimit

USER_REQUEST_LIMIT = RateLimit("requests", max_count=3_000)


class AuthenticatedView(APIView):
    def check_throttles(self, request: Request) -> None:
        USER_REQUEST_LIMIT.count_user_call(self.user.pk)
        super().check_throttles(request)

    @property
    def device_session(self) -> DeviceSession:
        return cast(DeviceSession, self.request.auth)

    @property
    def user(self) -> User:
        return self.device_session.user


class PublicView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]
