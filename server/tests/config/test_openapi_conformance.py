"""Sends generated valid and invalid requests to every operation in openapi.yaml."""

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from accounts.sign_in import create_session
from tests.helpers import PHONE_E164

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")


@pytest.mark.django_db(transaction=True)
@schema.parametrize()
@hypothesis.seed(1)
@hypothesis.settings(
    max_examples=30, deadline=None, database=None, suppress_health_check=hypothesis.HealthCheck
)
def test_response_conforms_to_schema(case, live_server, guide):
    token, _ = create_session(PHONE_E164)

    case.call_and_validate(
        base_url=live_server.url,
        headers={"Authorization": f"Bearer {token}"},
        checks=[not_a_server_error, content_type_conformance, response_schema_conformance],
    )
