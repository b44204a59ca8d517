from django.conf import settings
from rest_framework import serializers

from formfern.core.serializers import Serializer


class AccountSerializer(Serializer):
    providerUserId = serializers.CharField(source="provider_user_id")
    email = serializers.CharField()
    displayName = serializers.CharField(source="display_name")


class SessionSerializer(Serializer):
    accessToken = serializers.CharField(source="access_token")
    refreshToken = serializers.CharField(source="refresh_token")
    account = AccountSerializer(source="user")


class SignInStartSerializer(Serializer):
    state = serializers.CharField()
    authorizeUrl = serializers.CharField()


class AuthorizeQuerySerializer(Serializer):
    state = serializers.CharField(max_length=64)
    redirect_uri = serializers.CharField(max_length=200)
    code_challenge = serializers.RegexField(r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method = serializers.ChoiceField(["S256"])

    def validate_redirect_uri(self, redirect_uri: str) -> str:
        if redirect_uri not in settings.APP_REDIRECT_URIS:
            raise serializers.ValidationError(f"{redirect_uri!r} is not registered")
        return redirect_uri


class GoogleCallbackQuerySerializer(Serializer):
    state = serializers.CharField(max_length=64)
    code = serializers.CharField(max_length=2_000, required=False)


class CodeExchangeSerializer(Serializer):
    code = serializers.CharField(max_length=64)
    codeVerifier = serializers.CharField(min_length=43, max_length=128)


class SessionRefreshSerializer(Serializer):
    refreshToken = serializers.CharField(max_length=2_000)
