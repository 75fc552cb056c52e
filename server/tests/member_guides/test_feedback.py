from uuid import uuid4

from catalogue.models import GuideStatus
from member_guides.models import Feedback
from tests.factories import GuideFactory


def test_later_answer_replaces_earlier(member_client, guide):
    member_client.post("/feedback", {"guideId": guide.pk, "helpful": True})

    member_client.post("/feedback", {"guideId": guide.pk, "helpful": False})

    assert Feedback.objects.get().helpful is False


def test_rejects_unknown_guide(member_client):
    response = member_client.post("/feedback", {"guideId": uuid4(), "helpful": True})

    assert response.json()["code"] == "guide_not_found"


def test_accepts_previously_published_guide(member_client):
    guide = GuideFactory(status=GuideStatus.DRAFT, has_been_published=True)

    member_client.post("/feedback", {"guideId": guide.pk, "helpful": True})

    assert Feedback.objects.get().guide == guide


def test_ignores_answer_older_than_other_devices_answer(member_client, other_device_client, guide):
    other_device_client.post("/feedback", {"guideId": guide.pk, "helpful": True})

    member_client.post("/feedback?ageMs=60000", {"guideId": guide.pk, "helpful": False})

    assert Feedback.objects.get().helpful is True
