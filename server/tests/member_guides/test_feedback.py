from uuid import uuid4

from member_guides.models import Feedback


def test_later_answer_replaces_earlier(member_client, guide):
    member_client.post("/feedback", {"guideId": guide.pk, "helpful": True})

    member_client.post("/feedback", {"guideId": guide.pk, "helpful": False})

    assert Feedback.objects.get().helpful is False


def test_rejects_unknown_guide(member_client):
    response = member_client.post("/feedback", {"guideId": uuid4(), "helpful": True})

    assert response.json()["code"] == "guide_not_found"
