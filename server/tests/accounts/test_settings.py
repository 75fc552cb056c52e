import pytest

from tests.factories import MemberFactory
from tests.helpers import build_member_client


def patch_settings(client, *, age_ms=0, **body):
    return client.patch(f"/account?ageMs={age_ms}", body).json()


def test_patch_changes_only_given_settings(member_client):
    member_client.patch("/account", {"statsEnabled": False})

    account = member_client.patch("/account", {"textBoost": "xlarge"}).json()

    assert (account["statsEnabled"], account["textBoost"]) == (False, "xlarge")


def test_ignores_change_older_than_other_devices_change(member_client, other_device_client):
    patch_settings(other_device_client, statsEnabled=False)

    account = patch_settings(member_client, age_ms=60_000, statsEnabled=True)

    assert account["statsEnabled"] is False


def test_applies_change_newer_than_other_devices_change(member_client, other_device_client):
    patch_settings(other_device_client, age_ms=120_000, textBoost="large")

    account = patch_settings(member_client, age_ms=60_000, textBoost="xlarge")

    assert account["textBoost"] == "xlarge"


def test_resolves_each_setting_separately(member_client, other_device_client):
    patch_settings(other_device_client, statsEnabled=False)

    account = patch_settings(member_client, age_ms=60_000, statsEnabled=True, textBoost="large")

    assert (account["statsEnabled"], account["textBoost"]) == (False, "large")


def test_device_does_not_conflict_with_itself(member_client):
    patch_settings(member_client, textBoost="large")

    account = patch_settings(member_client, age_ms=60_000, textBoost="xlarge")

    assert account["textBoost"] == "xlarge"


def test_older_change_does_not_lower_devices_change_time(member_client, other_device_client):
    patch_settings(other_device_client, textBoost="large")
    patch_settings(other_device_client, age_ms=120_000, textBoost="large")

    account = patch_settings(member_client, age_ms=60_000, textBoost="xlarge")

    assert account["textBoost"] == "large"


def test_change_still_wins_after_its_device_signs_out(member_client, other_device_client):
    patch_settings(other_device_client, statsEnabled=False)
    other_device_client.post("/auth/logout")

    account = patch_settings(member_client, age_ms=60_000, statsEnabled=True)

    assert account["statsEnabled"] is False


def test_other_members_change_does_not_conflict(member_client):
    patch_settings(build_member_client(MemberFactory()), textBoost="large")

    account = patch_settings(member_client, age_ms=60_000, textBoost="xlarge")

    assert account["textBoost"] == "xlarge"


def test_accepts_age_beyond_datetime_range(member_client):
    assert patch_settings(member_client, age_ms=10**30, textBoost="large")["textBoost"] == "large"


@pytest.mark.parametrize("age_ms", [-1, "NaN", 1.5])
def test_rejects_invalid_age(member_client, age_ms):
    error = patch_settings(member_client, age_ms=age_ms, textBoost="large")

    assert (error["code"], list(error["fields"])) == ("validation_error", ["ageMs"])
