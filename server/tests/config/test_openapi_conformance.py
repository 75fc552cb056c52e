"""Sends generated valid and invalid requests to every operation in openapi.yaml."""

from collections.abc import Mapping

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from accounts.services.sessions import create_session
from tests.helpers import PHONE_E164

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")


def replace_generated_ids(case, guide):
    """Replaces each id in `case` with that of an existing record, and returns how many it had."""
    existing_ids = {"guideId": guide.pk, "slug": guide.slug, "stepId": guide.steps.first().pk}
    id_count = 0
    for values in (case.path_parameters, case.body):
        if isinstance(values, Mapping):
            for key in existing_ids.keys() & values.keys():
                values[key] = str(existing_ids[key])
                id_count += 1
    return id_count


def send_and_validate(case, origin):
    # A new session for each request, because some operations revoke the token.
    token, _ = create_session(PHONE_E164)
    case.call_and_validate(
        base_url=origin,
        headers={"Authorization": f"Bearer {token}"},
        checks=[not_a_server_error, content_type_conformance, response_schema_conformance],
    )


@pytest.mark.django_db(transaction=True)
@schema.parametrize()
@hypothesis.seed(1)
@hypothesis.settings(
    max_examples=30, deadline=None, database=None, suppress_health_check=hypothesis.HealthCheck
)
def test_response_conforms_to_schema(case, live_server, guide):
    send_and_validate(case, live_server.url)
    # A generated id matches no record, so the first request ends at the lookup.
    if replace_generated_ids(case, guide) > 0:
        send_and_validate(case, live_server.url)
