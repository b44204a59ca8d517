from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from formfern.core.views import AuthenticatedView
from formfern.submissions import serializers
from formfern.submissions.delivery import deliver_submission
from formfern.submissions.errors import ReconciliationPendingError, SubmissionRejectedError
from formfern.submissions.structure import fetch_structure
from formfern.submissions.types import Submission


class ResponderRulesView(AuthenticatedView):
    @extend_schema(operation_id="getResponderRules", responses=serializers.ResponderRulesSerializer)
    def get(self, request: Request, form_id: str) -> Response:
        return Response(fetch_structure(self.user, form_id).rules)


class SubmissionsView(AuthenticatedView):
    @extend_schema(
        operation_id="createSubmission",
        request=serializers.SubmissionSerializer,
        responses={
            200: serializers.SubmissionReceiptSerializer,
            202: serializers.SubmissionPendingSerializer,
            422: serializers.SubmissionRejectionSerializer,
        },
    )
    def post(self, request: Request, form_id: str) -> Response:
        data = serializers.SubmissionSerializer.parse_input(request.data)
        submission = Submission(
            local_id=data["localId"],
            form_id=form_id,
            answers=data["answers"],
            page_history=data["pageHistory"],
            email=data["email"],
        )
        try:
            deliver_submission(self.user, submission)
        except ReconciliationPendingError as error:
            seconds = error.retry_after_seconds
            return Response(
                {"localId": submission.local_id, "status": "pending", "retryAfterSeconds": seconds},
                status=202,
                headers={"Retry-After": str(seconds)},
            )
        except SubmissionRejectedError as error:
            return Response(
                {"code": error.default_code, "message": f"{error}", "problem": error.problem},
                status=error.status_code,
            )
        return Response({"localId": submission.local_id, "status": "delivered"})
