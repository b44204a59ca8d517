"""Calls to the `watches` resource of the Forms API."""

from contextlib import suppress
from datetime import datetime

import msgspec

from formfern.google_api.client import GoogleClient
from formfern.google_api.errors import FormNotFoundError, ProviderRejectedError

RESPONSES_EVENT_TYPE = "RESPONSES"


class _Topic(msgspec.Struct, rename="camel"):
    topic_name: str


class _Target(msgspec.Struct):
    topic: _Topic


class GoogleWatch(msgspec.Struct, rename="camel"):
    id: str
    event_type: str
    expire_time: datetime
    target: _Target


class _WatchList(msgspec.Struct):
    watches: list[GoogleWatch] = []


def activate_watch(client: GoogleClient, form_id: str, topic_name: str) -> GoogleWatch:
    """Create or renew the user's one watch on `form_id`, which then lasts seven days."""
    existing = _find_watch(client, form_id)
    if existing is None:
        return _create_watch(client, form_id, topic_name)
    if existing.target.topic.topic_name != topic_name:
        delete_watch(client, form_id, existing.id)
        return _create_watch(client, form_id, topic_name)
    try:
        path_suffix = f"/watches/{existing.id}:renew"
        return client.request_form_json("POST", form_id, path_suffix, GoogleWatch, json={})
    except FormNotFoundError:
        # Google also answers 404 for a watch that expired after it was listed.
        return _create_watch(client, form_id, topic_name)


def delete_watch(client: GoogleClient, form_id: str, watch_id: str) -> None:
    """Succeeds too when the watch or its form is already gone."""
    with suppress(FormNotFoundError):
        client.request_form_json("DELETE", form_id, f"/watches/{watch_id}", dict)


def _find_watch(client: GoogleClient, form_id: str) -> GoogleWatch | None:
    watches = client.request_form_json("GET", form_id, "/watches", _WatchList).watches
    return next((watch for watch in watches if watch.event_type == RESPONSES_EVENT_TYPE), None)


def _create_watch(client: GoogleClient, form_id: str, topic_name: str) -> GoogleWatch:
    target = {"topic": {"topicName": topic_name}}
    body = {"watch": {"target": target, "eventType": RESPONSES_EVENT_TYPE}}
    try:
        return client.request_form_json("POST", form_id, "/watches", GoogleWatch, json=body)
    except ProviderRejectedError:
        # Another device of this user may have created it at the same moment.
        if existing := _find_watch(client, form_id):
            return existing
        raise
