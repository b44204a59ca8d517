from datetime import timedelta

import pytest
from django.utils import timezone

from formfern.celery import app as celery_app
from formfern.notifications.models import ReceivedMessage
from formfern.notifications.tasks import delete_unused_records, renew_expiring_watches
from tests.notifications.support import build_message, list_google_watches, post_message, post_watch
from tests.support.billing import expire_pro


@pytest.fixture
def advance_clock(time_machine):
    return lambda **duration: time_machine.move_to(timezone.now() + timedelta(**duration))


def count_remaining_days(watch):
    watch.refresh_from_db()
    return round((watch.expires_at - timezone.now()) / timedelta(days=1))


def test_watch_is_renewed_on_its_last_day(watch, advance_clock):
    advance_clock(days=6, hours=1)

    renew_expiring_watches()

    assert count_remaining_days(watch) == 7


def test_watch_is_not_renewed_earlier(watch, advance_clock):
    advance_clock(days=5)

    renew_expiring_watches()

    assert count_remaining_days(watch) == 2


def test_lapsed_watch_is_created_again(watch, advance_clock):
    lapsed_watch_id = watch.google_watch_id
    advance_clock(days=9)

    renew_expiring_watches()

    assert count_remaining_days(watch) == 7
    assert watch.google_watch_id != lapsed_watch_id


def test_account_unseen_for_30_days_is_not_renewed(watch, advance_clock):
    advance_clock(days=31)

    renew_expiring_watches()

    assert count_remaining_days(watch) < 0


def test_account_without_pro_is_not_renewed(user, watch, advance_clock):
    expire_pro(user)
    advance_clock(days=6, hours=1)

    renew_expiring_watches()

    assert count_remaining_days(watch) == 1


def test_one_failed_renewal_does_not_stop_the_rest(
    api_client, user, fake_google, watch, advance_clock
):
    other_form_id = post_watch(api_client, fake_google.add_form()).json()["formId"]
    fake_google.add_fault(path_pattern=watch.form_id, status=503)
    advance_clock(days=6, hours=1)

    renew_expiring_watches()

    assert count_remaining_days(user.watches.get(form_id=other_form_id)) == 7


def test_watch_of_a_deleted_form_is_dropped(user, fake_google, watch, advance_clock):
    del fake_google.state.forms_by_id[watch.form_id]
    advance_clock(days=6, hours=1)

    renew_expiring_watches()

    assert not user.watches.exists()


def test_sweep_deletes_the_watch_of_a_signed_out_device(api_client, fake_google, watch):
    api_client.post("/auth/signout")

    delete_unused_records()

    assert list_google_watches(fake_google, watch.form_id) == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (8, 0)])
def test_sweep_keeps_message_ids_for_a_week(watch, advance_clock, age_days, expected_count):
    post_message(build_message(watch))
    advance_clock(days=age_days)

    delete_unused_records()

    assert ReceivedMessage.objects.count() == expected_count


def test_every_scheduled_task_exists(settings):
    celery_app.autodiscover_tasks(force=True)

    assert set(settings.CELERY_BEAT_SCHEDULE) <= set(celery_app.tasks)
