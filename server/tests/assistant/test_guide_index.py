import pytest

from assistant.selectors import get_guide_index
from tests.factories import GuideFactory
from tests.helpers import run_concurrently


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_share_one_index_build():
    GuideFactory()

    indexes = run_concurrently([get_guide_index] * 8)

    assert len(set(indexes)) == 1
