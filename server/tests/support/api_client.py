import re
from functools import cache

from drf_spectacular.generators import SchemaGenerator
from jsonschema import Draft202012Validator
from rest_framework.test import APIClient

from dev.logins import create_test_session
from formfern.google_api.oauth import REQUIRED_SCOPES


@cache
def generate_openapi_document():
    return SchemaGenerator().get_schema(public=True)


def find_operation(document, method, path):
    for template, operations in document["paths"].items():
        if re.fullmatch(re.sub(r"{\w+}", "[^/]+", template), path):
            return operations.get(method.lower())
    return None


class SchemaCheckingClient(APIClient):
    """Fails the test when a JSON reply breaks the OpenAPI document."""

    def __init__(self):
        super().__init__()
        # Generation is not thread-safe, so it must precede concurrent requests.
        self.document = generate_openapi_document()

    def request(self, **request):
        response = super().request(**request)
        operation = find_operation(self.document, request["REQUEST_METHOD"], request["PATH_INFO"])
        if operation and response.get("Content-Type") == "application/json":
            responses = operation["responses"]
            declared = responses.get(str(response.status_code), responses["default"])
            schema = declared["content"]["application/json"]["schema"]
            components = self.document["components"]
            Draft202012Validator({**schema, "components": components}).validate(response.json())
        return response


def create_signed_in_client(email, scopes=REQUIRED_SCOPES):
    client = SchemaCheckingClient()
    client.session_tokens = create_test_session(email, scopes)
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {client.session_tokens.access_token}")
    return client
