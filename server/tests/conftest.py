import pytest
from django.contrib.auth.models import Group, User
from django.utils import timezone
from rest_framework.test import APIClient

from tests.accounts.fake_sms_gateway import FakeSmsGateway
from tests.factories import GuideFactory, MemberFactory
from tests.fake_http_server import FakeHttpServer
from tests.helpers import build_member_client


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(timezone.now().replace(microsecond=0), tick=False)
    return time_machine


@pytest.fixture(autouse=True)
def sms_gateway(monkeypatch):
    for name in ("attempted_messages", "sent_messages", "queued_errors"):
        monkeypatch.setattr(FakeSmsGateway, name, [])
    return FakeSmsGateway


@pytest.fixture
def api_client(db):
    return APIClient()


@pytest.fixture
def guide(db):
    return GuideFactory()


@pytest.fixture
def member(db):
    return MemberFactory()


@pytest.fixture
def member_client(member):
    return build_member_client(member)


@pytest.fixture
def other_device_client(member):
    return build_member_client(member)


@pytest.fixture
def editor(db):
    user = User.objects.create_user("editor", password="correct-password", is_staff=True)
    user.groups.add(Group.objects.get(name="Editors"))
    return user


@pytest.fixture
def editor_client(client, editor):
    client.force_login(editor, "django.contrib.auth.backends.ModelBackend")
    return client


@pytest.fixture
def http_server():
    with FakeHttpServer() as server:
        yield server
