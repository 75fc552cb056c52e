import pytest

from catalogue.models import Guide
from tests.factories import GuideFactory

GUIDES = [
    ("barclays", "Freeze a lost card", "Barclays", "any"),
    ("lloyds", "Freeze a lost card", "Lloyds Bank", "any"),
    ("rbs", "Freeze a lost card", "Royal Bank of Scotland", "any"),
    ("any-bank", "Ring your bank safely", "Any bank", "any"),
    ("iphone-wifi", "Join Wi-Fi", "iPhone", "ios"),
    ("android-wifi", "Join Wi-Fi", "Android phones", "android"),
    ("samsung-wifi", "Join Wi-Fi", "Samsung phones", "android"),
    ("iphone-install", "Install an app", "iPhone", "ios"),
    ("android-install", "Install an app", "Android phones", "android"),
]


@pytest.fixture
def fetch_suggestions(api_client, assistant):
    for slug, title, name, platform in GUIDES:
        GuideFactory(
            slug=slug, title=title, organisation__name=name, platform=platform, step_count=0
        )

    def post_query(text, matched_slug):
        assistant.guide_slugs = [matched_slug]
        return api_client.post("/ask", {"text": text}).json()["suggestions"]

    return post_query


@pytest.mark.parametrize(
    ("text", "matched_slug", "expected_slugs"),
    [
        ("lost my bank card", "barclays", {"barclays", "lloyds", "rbs"}),
        ("lost my Lloyd’s card", "barclays", {"lloyds"}),
        ("lost my Barclasy card", "lloyds", {"barclays"}),
        ("lost my RBS card", "barclays", {"rbs"}),
        ("lost my Royal Bank of Scotland card", "barclays", {"rbs"}),
        ("lost my Barclays and Lloyds cards", "barclays", {"barclays", "lloyds"}),
        ("my first direct debit", "barclays", {"barclays", "lloyds", "rbs"}),
        ("freeze my card on my Doro", "barclays", {"barclays", "lloyds", "rbs"}),
        ("ring Monzo", "any-bank", {"any-bank"}),
        ("wifi on my iPhone", "android-wifi", {"iphone-wifi"}),
        ("wifi on my Samsung", "iphone-wifi", {"samsung-wifi"}),
        ("wifi on my Pixel", "iphone-wifi", {"android-wifi"}),
        ("install on my Samsung", "iphone-install", {"android-install"}),
        ("install Barclays", "iphone-install", {"iphone-install", "android-install"}),
    ],
)
def test_candidates_meet_named_brands(fetch_suggestions, text, matched_slug, expected_slugs):
    [suggestion] = fetch_suggestions(text, matched_slug)

    candidates = Guide.objects.filter(pk__in=suggestion["candidateGuideIds"])
    assert {guide.slug for guide in candidates} == expected_slugs


@pytest.mark.parametrize(
    ("text", "matched_slug"),
    [
        ("lost my NatWest card", "barclays"),
        ("lost my Monzo card", "barclays"),
        ("lost my Bank of Scotland card", "rbs"),
        ("lost my First Direct debit card", "barclays"),
        ("wifi on my Doro", "android-wifi"),
    ],
)
def test_drops_task_that_named_brand_lacks(fetch_suggestions, text, matched_slug):
    assert fetch_suggestions(text, matched_slug) == []


@pytest.mark.parametrize(
    ("text", "matched_slug", "expected"),
    [
        ("lost my card", "barclays", False),
        ("lost my Barclays card", "barclays", True),
        ("install on my Samsung", "iphone-install", True),
        ("install Barclays", "iphone-install", False),
    ],
)
def test_reports_whether_organisation_is_named(fetch_suggestions, text, matched_slug, expected):
    [suggestion] = fetch_suggestions(text, matched_slug)

    assert suggestion["isOrganisationNamed"] is expected
