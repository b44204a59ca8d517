"""Protocol buffer field masks over the Forms API's JSON."""

from dev.fake_google.discovery import load_discovery_document
from dev.fake_google.errors import check_argument
from dev.fake_google.state import Json


def is_path_masked(path: str, update_mask: str) -> bool:
    """Return whether `update_mask` writes `path`, a part of it, or an object that holds it."""
    return update_mask == "*" or any(
        f"{path}.".startswith(f"{masked}.") or masked.startswith(f"{path}.")
        for masked in update_mask.split(",")
    )


def apply_update_mask(target: Json, source: Json, update_mask: str, schema_name: str) -> None:
    """Copy each masked field to `target`. A masked field that `source` lacks is cleared."""
    check_argument(update_mask, "updateMask is required")
    paths = list(_get_properties(schema_name)) if update_mask == "*" else update_mask.split(",")
    for path in paths:
        _check_path(path, schema_name)
        _copy_path(target, source, path.split("."))


def _copy_path(target: Json, source: Json, names: list[str]) -> None:
    name, *remaining_names = names
    if remaining_names:
        if name in target or name in source:
            _copy_path(target.setdefault(name, {}), source.get(name, {}), remaining_names)
    elif name in source:
        target[name] = source[name]
    else:
        target.pop(name, None)


def _check_path(path: str, schema_name: str) -> None:
    """A path can descend into a message, but not into a list."""
    for name in path.split("."):
        properties = _get_properties(schema_name)
        check_argument(name in properties, f"Invalid updateMask path: {path}")
        schema_name = properties[name].get("$ref", "")


def _get_properties(schema_name: str) -> Json:
    schema = load_discovery_document("forms")["schemas"].get(schema_name, {})
    return dict(schema.get("properties", {}))
