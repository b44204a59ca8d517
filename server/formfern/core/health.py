from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from formfern.core.serializers import Serializer
from formfern.core.views import PublicView


class HealthSerializer(Serializer):
    status = serializers.ChoiceField(["ok"])


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        connection.ensure_connection()
        return Response({"status": "ok"})
