"""Google's own API descriptions, as google-api-python-client ships them."""

import json
from dataclasses import dataclass
from functools import cache

from googleapiclient.discovery_cache import get_static_doc
from jsonschema import Draft202012Validator

from dev.fake_google.state import Json

API_VERSIONS = {"forms": "v1", "drive": "v3"}


@dataclass(frozen=True)
class ApiMethod:
    http_method: str
    path: str
    scopes: set[str]
    query_parameter_names: set[str]
    request_validator: Draft202012Validator
    response_validator: Draft202012Validator


@cache
def load_discovery_document(api_name: str) -> Json:
    document: Json = json.loads(get_static_doc(api_name, API_VERSIONS[api_name]))
    return document


def find_api_method(method_id: str) -> ApiMethod:
    """Look up a method by its discovery id, such as `forms.forms.responses.list`."""
    api_name, *resource_names, method_name = method_id.split(".")
    document = resource = load_discovery_document(api_name)
    for resource_name in resource_names:
        resource = resource["resources"][resource_name]
    method = resource["methods"][method_name]
    return ApiMethod(
        http_method=method["httpMethod"],
        path=f"/{document['servicePath']}{method['path']}",
        scopes=set(method["scopes"]),
        query_parameter_names={*document["parameters"], *method.get("parameters", {})},
        request_validator=_build_validator(document, method.get("request", {})),
        response_validator=_build_validator(document, method.get("response", {})),
    )


def _build_validator(document: Json, schema: Json) -> Draft202012Validator:
    definitions = {name: _convert_schema(entry) for name, entry in document["schemas"].items()}
    return Draft202012Validator({**_convert_schema(schema), "$defs": definitions})


def _convert_schema(schema: Json) -> Json:
    """Convert a discovery schema to a JSON Schema that also refuses unknown properties."""
    if "$ref" in schema:
        return {"$ref": f"#/$defs/{schema['$ref']}"}
    converted = {key: schema[key] for key in ("type", "enum") if schema.get(key, "any") != "any"}
    if "properties" in schema:
        properties = {name: _convert_schema(entry) for name, entry in schema["properties"].items()}
        converted |= {"properties": properties, "additionalProperties": False}
    for key in ("items", "additionalProperties"):
        if key in schema:
            converted[key] = _convert_schema(schema[key])
    return converted
