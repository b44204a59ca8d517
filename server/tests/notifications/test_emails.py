from datetime import timedelta

import pytest
from django.test import Client
from django.utils import timezone

from dev.fake_google.responses import record_response
from formfern.notifications.models import SocketConnection
from tests.notifications.support import build_message, post_message, post_watch
from tests.support.billing import expire_pro
from tests.support.google_json import build_short_item


@pytest.fixture
def unsubscribe_url(watch, mailoutbox, user):
    """The link of an email that was sent more than an hour ago."""
    post_message(build_message(watch))
    user.watches.update(last_emailed_at=timezone.now() - timedelta(hours=2))
    return mailoutbox.pop().extra_headers["List-Unsubscribe"].strip("<>")


def test_owner_is_emailed_when_no_device_is_connected(watch, mailoutbox):
    post_message(build_message(watch))

    [email] = mailoutbox
    assert (email.to, email.subject) == (["owner@example.com"], "New response to “Club signup”")
    assert email.extra_headers["List-Unsubscribe"].strip("<>") in email.body


def test_email_holds_no_answer(watch, fake_google, mailoutbox):
    stored = fake_google.get_stored_form(watch.form_id)
    stored.form["items"] = [{"itemId": "1", **build_short_item(questionId="2")}]
    record_response(stored, {"2": ["Amara"]}, email="amara@example.com", time=timezone.now())

    post_message(build_message(watch))

    assert "amara" not in (mailoutbox[0].subject + mailoutbox[0].body).lower()


@pytest.mark.parametrize(
    ("title", "expected_name"),
    [
        ("Q&A <2027>\r\nBcc: x@example.com", "“Q&A <2027> Bcc: x@example.com”"),
        ("x" * 300, f"“{'x' * 99}…”"),
    ],
    ids=["line break", "long"],
)
def test_title_stays_one_line_of_text(watch, fake_google, mailoutbox, title, expected_name):
    fake_google.get_stored_form(watch.form_id).form["info"]["title"] = title

    post_message(build_message(watch))

    assert mailoutbox[0].subject == f"New response to {expected_name}"
    assert expected_name in mailoutbox[0].body


def test_email_is_sent_without_the_title_when_google_is_down(watch, fake_google, mailoutbox):
    fake_google.add_fault(path_pattern=watch.form_id, status=503)

    post_message(build_message(watch))

    assert mailoutbox[0].subject == "New response to one of your forms"


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(59, 1), (61, 2)])
def test_form_sends_one_email_an_hour(
    watch, mailoutbox, time_machine, elapsed_minutes, expected_count
):
    post_message(build_message(watch))

    time_machine.move_to(timezone.now() + timedelta(minutes=elapsed_minutes))
    post_message(build_message(watch))

    assert len(mailoutbox) == expected_count


def test_each_form_has_its_own_email_interval(
    api_client, user, fake_google, registration, mailoutbox
):
    post_watch(api_client, fake_google.add_form())

    for watch in user.watches.all():
        post_message(build_message(watch))

    assert len(mailoutbox) == 2


@pytest.mark.parametrize(("age_seconds", "expected_count"), [(0, 0), (120, 1)])
def test_only_a_recent_heartbeat_replaces_the_email(
    user, watch, mailoutbox, age_seconds, expected_count
):
    SocketConnection.objects.create(
        channel_name="channel",
        device_session=user.device_sessions.get(),
        last_heartbeat_at=timezone.now() - timedelta(seconds=age_seconds),
    )

    post_message(build_message(watch))

    assert len(mailoutbox) == expected_count


def test_failed_socket_delivery_falls_back_to_email(
    watch, socket_connection, failing_group_send, mailoutbox
):
    post_message(build_message(watch))

    assert len(mailoutbox) == 1


def test_account_whose_pro_ended_gets_no_email(user, watch, mailoutbox):
    expire_pro(user)

    post_message(build_message(watch))

    assert mailoutbox == []


def test_signed_out_account_gets_no_email(api_client, watch, mailoutbox):
    api_client.post("/auth/signout")

    post_message(build_message(watch))

    assert mailoutbox == []


def test_unsubscribing_needs_no_session_or_cookie(watch, unsubscribe_url, mailoutbox):
    response = Client(enforce_csrf_checks=True).post(unsubscribe_url)
    post_message(build_message(watch))

    assert "Emails stopped" in response.text
    assert mailoutbox == []


def test_opening_the_link_does_not_unsubscribe(client, watch, unsubscribe_url, mailoutbox):
    response = client.get(unsubscribe_url)
    post_message(build_message(watch))

    assert "Stop emails about this form?" in response.text
    assert len(mailoutbox) == 1


def test_altered_link_is_refused(client, unsubscribe_url):
    assert client.post(unsubscribe_url[:-4]).status_code == 404


def test_refused_request_logs_no_unsubscribe_token(client, unsubscribe_url, caplog):
    client.put(unsubscribe_url)

    assert caplog.messages == ["Method Not Allowed (PUT): /unsubscribe"]


def test_renewal_keeps_emails_off(api_client, client, watch, unsubscribe_url, mailoutbox):
    client.post(unsubscribe_url)

    post_watch(api_client, watch.form_id)
    post_message(build_message(watch))

    assert mailoutbox == []


def test_switching_off_and_on_resumes_emails(
    api_client, client, user, registration, unsubscribe_url, mailoutbox
):
    client.post(unsubscribe_url)

    api_client.delete(f"/watches/{registration['id']}")
    post_watch(api_client, registration["formId"])
    post_message(build_message(user.watches.get()))

    assert len(mailoutbox) == 1
