from typing import Any, cast

from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from formfern.accounts.models import DeviceSession, User
from formfern.core.database import release_database_connection
from formfern.core.rate_limits import RateLimit

USER_REQUEST_LIMIT = RateLimit("requests", max_count=3_000)


class BaseView(APIView):
    def finalize_response(self, *args: Any, **kwargs: Any) -> Response:  # noqa: ANN401
        # Django would keep the connection until the client has received the whole reply.
        release_database_connection()
        response = super().finalize_response(*args, **kwargs)
        # Replies hold answers and tokens, which a phone's HTTP cache would write to disk.
        response["Cache-Control"] = "no-store"
        return response


class AuthenticatedView(BaseView):
    def check_throttles(self, request: Request) -> None:
        USER_REQUEST_LIMIT.count_user_call(self.user.pk)
        super().check_throttles(request)

    @property
    def device_session(self) -> DeviceSession:
        return cast(DeviceSession, self.request.auth)

    @property
    def user(self) -> User:
        return self.device_session.user


class PublicView(BaseView):
    authentication_classes = []
    permission_classes = [AllowAny]
