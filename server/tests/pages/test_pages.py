import pytest

from tests.factories import GuideFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("suffix", ["", "/", ".", "?utm_source=chat"])
def test_guide_page_shows_independence_note(client, suffix):
    guide = GuideFactory(organisation__name="Barclays")

    assert "We are not Barclays." in client.get(f"/g/{guide.slug}{suffix}").text


def test_guide_page_links_to_app(client, guide):
    assert f'href="tapalong://g/{guide.slug}"' in client.get(f"/g/{guide.slug}").text


def test_guide_page_escapes_title(client):
    guide = GuideFactory(title='"><b>Bold</b>')

    page = client.get(f"/g/{guide.slug}").text

    assert "<h1>&quot;&gt;&lt;b&gt;Bold&lt;/b&gt;</h1>" in page
    assert "<b>" not in page


def test_guide_page_has_no_script_or_cookie(client, guide):
    response = client.get(f"/g/{guide.slug}")

    assert "<script" not in response.text
    assert not response.cookies


def test_guide_page_links_only_to_configured_stores(client, guide, settings):
    settings.APP_STORE_URL = "https://store.example/tapalong"

    page = client.get(f"/g/{guide.slug}").text

    assert 'href="https://store.example/tapalong"' in page
    assert "Get it for Android" not in page


def test_withdrawn_guide_page_is_404(client):
    response = client.get(f"/g/{GuideFactory(status='withdrawn').slug}")

    assert response.status_code == 404
    assert "This guide is no longer available" in response.text


@pytest.mark.parametrize("path", ["/privacy", "/operator"])
def test_operator_comes_from_settings(client, settings, path):
    settings.OPERATOR_NAME = "Example Trust"

    assert "Example Trust" in client.get(path).text


def test_apple_association_names_app_and_path(client, settings):
    settings.APPLE_TEAM_ID = "TEAM123"

    association = client.get("/.well-known/apple-app-site-association").json()

    assert association["applinks"]["details"] == [
        {"appIDs": ["TEAM123.uk.tapalong.app"], "components": [{"/": "/g/*"}]}
    ]


def test_android_association_names_package_and_fingerprint(client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AA:BB"]

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "uk.tapalong.app",
        "sha256_cert_fingerprints": ["AA:BB"],
    }
