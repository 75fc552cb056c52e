import pytest
from django.core.files.storage import default_storage

from catalogue.models import Guide
from tests.factories import GuideFactory, build_image_bytes


@pytest.fixture
def other_image_name(upload_image):
    return upload_image(build_image_bytes(size=(100, 100))).json()["name"]


def test_refusal_names_cause(upload_image):
    detail = upload_image(b"text").json()["detail"]

    assert detail.startswith("The file is not a PNG, JPEG or WebP image.")


def test_requires_sign_in(editor_client, upload_image):
    editor_client.logout()

    assert upload_image(build_image_bytes()).url.startswith("/admin/login/")


def test_requires_change_permission(editor, upload_image):
    editor.groups.clear()

    assert upload_image(build_image_bytes()).status_code == 403


def test_storage_failure_is_reported(upload_image, media_root):
    media_root.touch()

    assert "could not store the picture" in upload_image(build_image_bytes()).json()["detail"]


@pytest.mark.parametrize(("other_guide_count", "is_kept"), [(0, False), (1, True)])
def test_replaced_image_is_deleted_on_save_unless_still_used(
    submit_form,
    image_name,
    other_image_name,
    django_capture_on_commit_callbacks,
    other_guide_count,
    is_kept,
):
    submit_form([{"image": image_name}])
    guide = Guide.objects.get()
    GuideFactory.create_batch(other_guide_count, step_count__image=image_name)

    with django_capture_on_commit_callbacks(execute=True):
        submit_form([{"image": other_image_name}], guide)

    assert default_storage.exists(image_name) is is_kept


def test_uploaded_image_names_cannot_delete_other_files(
    submit_form, media_root, django_capture_on_commit_callbacks
):
    (media_root / "other.txt").touch()

    with django_capture_on_commit_callbacks(execute=True):
        submit_form([{}], uploaded_image_names="other.txt")

    assert default_storage.exists("other.txt")
