from django.conf import settings
from django.urls import reverse
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response

from formfern.accounts import sign_in
from formfern.accounts.deletion import delete_account
from formfern.accounts.models import DeviceSession
from formfern.accounts.serializers import (
    AccountSerializer,
    AuthorizeQuerySerializer,
    CodeExchangeSerializer,
    GoogleCallbackQuerySerializer,
    SessionRefreshSerializer,
    SessionSerializer,
    SignInStartSerializer,
)
from formfern.accounts.sessions import refresh_session
from formfern.core.rate_limits import RateLimit
from formfern.core.views import AuthenticatedView, BaseView, PublicView

# A whole school can share one address.
SIGN_IN_LIMIT = RateLimit("sign_ins", max_count=600)


class SignInStartView(BaseView):
    permission_classes = [AllowAny]

    @extend_schema(operation_id="startSignIn", request=None, responses=SignInStartSerializer)
    def post(self, request: Request) -> Response:
        """Start a sign-in. With a session, it adds the scope that lists all forms in Drive."""
        SIGN_IN_LIMIT.count_call(f"address.{request.META.get('REMOTE_ADDR')}")
        device_session = request.auth if isinstance(request.auth, DeviceSession) else None
        state = sign_in.start_sign_in(device_session)
        return Response(
            {"state": state, "authorizeUrl": settings.PUBLIC_URL + reverse("authorize")}
        )


class AuthorizeView(PublicView):
    @extend_schema(
        operation_id="requestConsent", parameters=[AuthorizeQuerySerializer], responses={302: None}
    )
    def get(self, request: Request) -> Response:
        query = AuthorizeQuerySerializer.parse_input(request.query_params)
        consent_url = sign_in.request_consent(
            request,
            state=query["state"],
            redirect_uri=query["redirect_uri"],
            code_challenge=query["code_challenge"],
        )
        return Response(status=302, headers={"Location": consent_url})


class GoogleCallbackView(PublicView):
    @extend_schema(
        operation_id="completeConsent",
        parameters=[GoogleCallbackQuerySerializer],
        responses={302: None},
    )
    def get(self, request: Request) -> Response:
        query = GoogleCallbackQuerySerializer.parse_input(request.query_params)
        app_url = sign_in.complete_consent(
            request, state=query["state"], is_granted="code" in query
        )
        return Response(status=302, headers={"Location": app_url})


class CodeExchangeView(PublicView):
    @extend_schema(
        operation_id="redeemCode", request=CodeExchangeSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        body = CodeExchangeSerializer.parse_input(request.data)
        tokens = sign_in.redeem_code(code=body["code"], code_verifier=body["codeVerifier"])
        return Response(SessionSerializer(tokens).data)


class SessionRefreshView(PublicView):
    @extend_schema(
        operation_id="refreshSession", request=SessionRefreshSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        body = SessionRefreshSerializer.parse_input(request.data)
        return Response(SessionSerializer(refresh_session(body["refreshToken"])).data)


class SignOutView(AuthenticatedView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        self.device_session.delete()
        return Response(status=204)


class AccountView(AuthenticatedView):
    @extend_schema(operation_id="getAccount", responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(self.user).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(self.user)
        return Response(status=204)
