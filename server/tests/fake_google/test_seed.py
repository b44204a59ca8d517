from dev.fake_google.discovery import find_api_method
from dev.fake_google.seed import build_seeded_state


def test_every_seed_form_matches_googles_schema():
    validator = find_api_method("forms.forms.get").response_validator

    forms = [stored.form for stored in build_seeded_state().forms_by_id.values()]

    assert [error.message for form in forms for error in validator.iter_errors(form)] == []


def test_seed_generates_the_declared_response_counts():
    forms = build_seeded_state().forms_by_id.values()

    assert {90, 200, 400} <= {len(stored.responses) for stored in forms}
