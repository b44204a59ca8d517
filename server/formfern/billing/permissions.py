from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from formfern.accounts.models import User
from formfern.billing.entitlements import has_pro
from formfern.billing.errors import ProRequiredError


class IsPro(BasePermission):
    """Answers 401 without a session, and 403 `pro_required` without a current entitlement."""

    def has_permission(self, request: Request, view: APIView) -> bool:
        if not isinstance(request.user, User):
            return False
        if not has_pro(request.user):
            raise ProRequiredError(f"path={request.path!r} requires a current Pro entitlement")
        return True
