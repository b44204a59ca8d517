from rest_framework.test import APIClient

from dev.fake_google.pubsub import build_push_body, build_push_claims, sign_push_token


def post_watch(client, form_id, push_token="push-token"):
    return client.post("/watches", {"formId": form_id, "pushToken": push_token})


def list_google_watches(fake_google, form_id):
    return [entry["watch"] for entry in fake_google.get_stored_form(form_id).watches]


def build_message(watch, **attributes):
    defaults = {"eventType": "RESPONSES", "formId": watch.form_id, "watchId": watch.google_watch_id}
    return build_push_body(defaults | attributes)


def post_message(body, token=None):
    token = sign_push_token(build_push_claims()) if token is None else token
    return APIClient().post("/webhooks/pubsub", body, headers={"Authorization": f"Bearer {token}"})
