"""Conventions of Google's JSON: omitted defaults and the `fields` parameter."""

import re
from typing import Any

from dev.fake_google.state import Json


def omit_defaults(value: Any) -> Any:  # noqa: ANN401
    """Drop `false`, `0`, `""` and `[]`, as the Forms API does. An empty object stays."""
    if isinstance(value, list):
        return [omit_defaults(element) for element in value]
    if isinstance(value, dict):
        return {key: omit_defaults(child) for key, child in value.items() if child or child == {}}
    return value


def select_fields(body: Json, fields: str) -> Json:
    selected: Json = _apply_selection(body, _parse_selection(fields))
    return selected


def _parse_selection(fields: str) -> Json:
    """Parse `a,b(c,d/e)` into `{"a": {}, "b": {"c": {}, "d": {"e": {}}}}`."""
    root: Json = {}
    parents = [root]
    node = root
    for token in re.findall(r"[\w/]+|[()]", fields):
        if token == "(":
            parents.append(node)
        elif token == ")":
            parents.pop()
        else:
            node = parents[-1]
            for name in token.split("/"):
                node = node.setdefault(name, {})
    return root


def _apply_selection(value: Any, selection: Json) -> Any:  # noqa: ANN401
    if not selection:
        return value
    if isinstance(value, list):
        return [_apply_selection(element, selection) for element in value]
    return {key: _apply_selection(value[key], selection[key]) for key in selection if key in value}
