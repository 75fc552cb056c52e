import re

import pytest

from tests.factories import GuideFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("suffix", ["", "/", ".", "?utm_source=chat"])
def test_guide_page_shows_independence_note(client, suffix):
    guide = GuideFactory(organisation__name="Barclays")

    assert "We are not Barclays." in client.get(f"/g/{guide.slug}{suffix}").text


@pytest.mark.parametrize(
    "path",
    [
        "/g/Tfl-plan-journey.",
        "/G/TFL-PLAN-JOURNEY",
        "/g/tfl-plan-journey),",
        "/g/tfl-plan-journey_",
    ],
)
def test_guide_page_ignores_case_and_trailing_punctuation(client, path):
    GuideFactory(slug="tfl-plan-journey")

    assert client.get(path).context["canonical_url"] == "http://testserver/g/tfl-plan-journey"


def test_guide_page_shows_warning_with_first_sentence_in_bold(client):
    guide = GuideFactory(warning_text="Seeing Dr. Shah? Ring <first>.")

    page = client.get(f"/g/{guide.slug}").text

    assert "<strong>Seeing Dr. Shah?</strong> Ring &lt;first&gt;." in page


def test_guide_page_links_to_help_phone_number(client):
    guide = GuideFactory(help_text="Ring the bank.", help_phone_number="0345 734 5345")

    assert 'href="tel:03457345345"' in client.get(f"/g/{guide.slug}").text


def test_home_page_lists_only_published_guides(client):
    GuideFactory(slug="published")
    GuideFactory(slug="draft", status="draft")

    assert re.findall(r'href="/g/(.*?)"', client.get("/").text) == ["published"]


def test_home_page_orders_topics_by_sort_order(client):
    GuideFactory(organisation__topic__name="Banking", organisation__topic__sort_order=2)
    GuideFactory(organisation__topic__name="Travel", organisation__topic__sort_order=1)

    assert re.findall(r"<h2>(.*?)</h2>", client.get("/").text) == ["Travel", "Banking"]


@pytest.mark.parametrize("path", ["/privacy", "/operator", "/.well-known/assetlinks.json"])
def test_page_makes_no_query_even_with_session_cookie(
    editor_client, django_assert_num_queries, path
):
    with django_assert_num_queries(0):
        assert editor_client.get(path).status_code == 200


def test_guide_page_links_to_app(client, guide):
    assert f'href="tapalong://g/{guide.slug}"' in client.get(f"/g/{guide.slug}").text


def test_guide_page_escapes_title(client):
    guide = GuideFactory(title='"><b>Bold</b>')

    page = client.get(f"/g/{guide.slug}").text

    assert "<h1>&quot;&gt;&lt;b&gt;Bold&lt;/b&gt;</h1>" in page
    assert "<b>" not in page


def test_guide_page_escapes_help_text(client):
    guide = GuideFactory(help_text="<b>Ring</b>")

    assert "&lt;b&gt;Ring&lt;/b&gt;" in client.get(f"/g/{guide.slug}").text


def test_guide_page_has_no_script(client, guide):
    assert "<script" not in client.get(f"/g/{guide.slug}").text


def test_guide_page_sets_no_cookie(client, guide):
    assert not client.get(f"/g/{guide.slug}").cookies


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
