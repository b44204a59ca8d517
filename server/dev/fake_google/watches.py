"""The `watches` resource. An entry of `StoredForm.watches` is `{email, watch, lastMessageAt?}`."""

import uuid
from datetime import datetime, timedelta

from dev.environment import DEFAULT_ENVIRONMENT
from dev.fake_google import pubsub
from dev.fake_google.api import ApiCall, build_api_route
from dev.fake_google.errors import GoogleError, check_argument
from dev.fake_google.state import Json, StoredForm, format_timestamp, get_current_time

WATCH_LIFETIME = timedelta(days=7)
MIN_MESSAGE_INTERVAL = timedelta(seconds=30)


def create_watch(call: ApiCall) -> Json:
    requested = call.body.get("watch", {})
    event_type = requested.get("eventType")
    topic_name = requested.get("target", {}).get("topic", {}).get("topicName")
    check_argument(event_type in ("SCHEMA", "RESPONSES"), "watch.event_type is required")
    check_argument(topic_name == DEFAULT_ENVIRONMENT["PUBSUB_TOPIC"], "Cannot publish to the topic")
    if any(entry["watch"]["eventType"] == event_type for entry in _list_own_entries(call)):
        raise GoogleError(409, "A watch for this user, form and event type already exists.")
    watch = {
        "id": str(uuid.uuid4()),
        "target": requested["target"],
        "eventType": event_type,
        "createTime": format_timestamp(get_current_time()),
        **_build_active_fields(),
    }
    call.get_editable_form().watches.append({"email": call.token.email, "watch": watch})
    return watch


def list_watches(call: ApiCall) -> Json:
    watches = [entry["watch"] for entry in _list_own_entries(call)]
    return {"watches": watches} if watches else {}


def renew_watch(call: ApiCall) -> Json:
    watch: Json = _get_own_entry(call)["watch"]
    watch.update(_build_active_fields())
    return watch


def delete_watch(call: ApiCall) -> Json:
    call.get_editable_form().watches.remove(_get_own_entry(call))
    return {}


def publish_response_event(stored: StoredForm) -> None:
    """Announce a recorded response. Responses within one interval share a single message."""
    now = get_current_time()
    for entry in _list_unexpired_entries(stored):
        watch = entry["watch"]
        if not stored.is_editable_by(entry["email"]):
            watch.update(state="SUSPENDED", errorType="NO_USER_ACCESS")
        last_message_at = datetime.fromisoformat(entry.get("lastMessageAt", "2000-01-01T00:00Z"))
        is_message_pending = last_message_at > now
        if watch["eventType"] != "RESPONSES" or watch["state"] != "ACTIVE" or is_message_pending:
            continue
        message_at = max(now, last_message_at + MIN_MESSAGE_INTERVAL)
        entry["lastMessageAt"] = format_timestamp(message_at)
        pubsub.publish_message(
            {"eventType": "RESPONSES", "formId": stored.form["formId"], "watchId": watch["id"]},
            delay=message_at - now,
        )


def _build_active_fields() -> Json:
    return {"state": "ACTIVE", "expireTime": format_timestamp(get_current_time() + WATCH_LIFETIME)}


def _list_unexpired_entries(stored: StoredForm) -> list[Json]:
    return [
        entry
        for entry in stored.watches
        if datetime.fromisoformat(entry["watch"]["expireTime"]) > get_current_time()
    ]


def _list_own_entries(call: ApiCall) -> list[Json]:
    entries = _list_unexpired_entries(call.get_editable_form())
    return [entry for entry in entries if entry["email"] == call.token.email]


def _get_own_entry(call: ApiCall) -> Json:
    for entry in _list_own_entries(call):
        if entry["watch"]["id"] == call.request.path_params["watchId"]:
            return entry
    raise GoogleError(404, "Requested entity was not found.")


routes = [
    build_api_route("forms.forms.watches.create", create_watch),
    build_api_route("forms.forms.watches.list", list_watches),
    build_api_route("forms.forms.watches.renew", renew_watch),
    build_api_route("forms.forms.watches.delete", delete_watch),
]
