from io import BytesIO

import pytest

from tests.factories import OrganisationFactory, build_image_bytes

ADD_URL = "/admin/catalogue/guide/add/"


@pytest.fixture
def upload_image(editor_client):
    url = "/admin/catalogue/guide/upload-image/"
    return lambda content: editor_client.post(url, {"image": BytesIO(content)})


@pytest.fixture
def image_name(upload_image):
    return upload_image(build_image_bytes()).json()["name"]


@pytest.fixture
def submit_form(editor_client, image_name):
    """Posts the guide form. `step_overrides` has one dict for each step, stored ones first."""
    organisation = OrganisationFactory()

    def post_form(step_overrides, guide=None, **guide_overrides):
        step_ids = list(guide.steps.values_list("pk", flat=True)) if guide else []
        data = {
            "title": "Typed title",
            "slug": "typed-slug",
            "organisation": organisation.pk,
            "status": "published",
            "summary": "A summary.",
            "completion_text": "It worked.",
            "loaded_updated_at": guide.updated_at.isoformat() if guide else "",
            "minutes": 3,
            "sort_order": 10,
            "platform": "any",
            "steps-TOTAL_FORMS": len(step_overrides),
            "steps-INITIAL_FORMS": len(step_ids),
        }
        for form_index, overrides in enumerate(step_overrides):
            values = {
                "id": step_ids[form_index] if form_index < len(step_ids) else "",
                "ORDER": form_index + 1,
                "text": f"Text {form_index + 1}.",
                "alt_text": "Typed alternative.",
                "image": image_name,
                "image_alt": "A screen.",
                "image_kind": "screenshot",
            } | overrides
            data |= {f"steps-{form_index}-{name}": value for name, value in values.items()}
        url = f"/admin/catalogue/guide/{guide.pk}/change/" if guide else ADD_URL
        return editor_client.post(url, data | guide_overrides)

    return post_form
