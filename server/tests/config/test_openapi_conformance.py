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


def insert_existing_ids(case, guide):
    """A generated id matches no record, so the request would end at the lookup."""
    existing_ids = {"guideId": guide.pk, "slug": guide.slug, "stepId": guide.steps.first().pk}
    for values in (case.path_parameters, case.body):
        if isinstance(values, Mapping):
            values.update({key: str(value) for key, value in existing_ids.items() if key in values})


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("uses_existing_ids", [False, True])
@schema.parametrize()
@hypothesis.seed(1)
@hypothesis.settings(
    max_examples=30, deadline=None, database=None, suppress_health_check=hypothesis.HealthCheck
)
def test_response_conforms_to_schema(case, live_server, guide, uses_existing_ids):
    token, _ = create_session(PHONE_E164)
    if uses_existing_ids:
        insert_existing_ids(case, guide)

    case.call_and_validate(
        base_url=live_server.url,
        headers={"Authorization": f"Bearer {token}"},
        checks=[not_a_server_error, content_type_conformance, response_schema_conformance],
    )
