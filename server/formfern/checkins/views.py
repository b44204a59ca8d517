from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from formfern.checkins.models import CheckIn
from formfern.checkins.serializers import CheckInBatchSerializer, CheckInSyncSerializer
from formfern.checkins.synchronization import sync_check_ins
from formfern.core.errors import InvalidRequestError
from formfern.core.serializers import MAX_ID_LENGTH
from formfern.core.views import AuthenticatedView


class CheckInsView(AuthenticatedView):
    """Needs no Pro, so that check-ins recorded before it expired still reach the other phones."""

    @extend_schema(
        operation_id="syncCheckIns", request=CheckInSyncSerializer, responses=CheckInBatchSerializer
    )
    def post(self, request: Request, form_id: str) -> Response:
        if len(form_id) > MAX_ID_LENGTH:
            raise InvalidRequestError(f"form_id is longer than {MAX_ID_LENGTH} characters")
        data = CheckInSyncSerializer.parse_input(request.data)
        received = [
            CheckIn(user=self.user, form_id=form_id, **fields) for fields in data["checkIns"]
        ]
        result = sync_check_ins(self.user, form_id, received, data["cursor"])
        return Response(CheckInBatchSerializer(result).data)
