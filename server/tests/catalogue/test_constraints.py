import pytest
from django.db import IntegrityError, connection

from catalogue.models import HIGHLIGHT_FIELDS
from tests.factories import OrganisationFactory, StepFactory


@pytest.mark.parametrize(
    "highlight",
    [
        (-0.1, 0, 0.5, 0.5),
        (0.6, 0, 0.5, 0.5),
        (0, 0.6, 0.5, 0.5),
        (0, 0, 0, 0.5),
        (0, 0, 0.5, None),
        (float("nan"), 0, 0.5, 0.5),
    ],
)
def test_database_rejects_invalid_highlight(guide, highlight):
    with pytest.raises(IntegrityError, match="step_highlight"):
        guide.steps.update(**dict(zip(HIGHLIGHT_FIELDS, highlight, strict=True)))


def test_database_rejects_duplicate_step_index(guide):
    connection.cursor().execute("SET CONSTRAINTS ALL IMMEDIATE")

    with pytest.raises(IntegrityError, match="step_index_unique"):
        StepFactory(guide=guide, index=1)


def test_database_rejects_blank_independence_note(db):
    with pytest.raises(IntegrityError, match="organisation_has_independence_note"):
        OrganisationFactory(independence_note=" ")
