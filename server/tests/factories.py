from io import BytesIO

import factory
from factory.django import DjangoModelFactory
from PIL import Image

from accounts.models import Member
from catalogue.models import Guide, GuideStatus, Organisation, Step, TargetApp, Topic

IMAGE_NAME = "images/0123456789abcdef.webp"


class MemberFactory(DjangoModelFactory):
    class Meta:
        model = Member

    phone_e164 = factory.Sequence(lambda number: f"+447700900{number % 1000:03d}")


class TopicFactory(DjangoModelFactory):
    class Meta:
        model = Topic

    slug = factory.Sequence(lambda number: f"topic-{number}")
    name = "Health"
    picture = IMAGE_NAME


class OrganisationFactory(DjangoModelFactory):
    class Meta:
        model = Organisation

    slug = factory.Sequence(lambda number: f"organisation-{number}")
    name = "Example Service"
    topic = factory.SubFactory(TopicFactory)
    logo = IMAGE_NAME
    independence_note = factory.LazyAttribute(lambda record: f"We are not {record.name}.")


class TargetAppFactory(DjangoModelFactory):
    class Meta:
        model = TargetApp

    slug = factory.Sequence(lambda number: f"app-{number}")
    name = "the Example app"
    android_package = "com.example.app"
    ios_url = "example://"


class StepFactory(DjangoModelFactory):
    class Meta:
        model = Step

    text = factory.LazyAttribute(lambda step: f"Tap “Button {step.index}”.")
    alt_text = "Touch the button once."
    image = IMAGE_NAME
    image_width = 780
    image_height = 1688
    image_alt = "A screen with one button."


class GuideFactory(DjangoModelFactory):
    class Meta:
        model = Guide
        skip_postgeneration_save = True

    slug = factory.Sequence(lambda number: f"guide-{number}")
    title = "Example guide"
    organisation = factory.SubFactory(OrganisationFactory)
    summary = "An example summary."
    completion_text = "It worked."
    status = GuideStatus.PUBLISHED
    has_been_published = factory.LazyAttribute(lambda guide: guide.status != GuideStatus.DRAFT)

    @factory.post_generation
    def step_count(self, create, step_count, **step_values):
        for index in range(3 if step_count is None else step_count):
            StepFactory(guide=self, index=index + 1, **step_values)


def build_image_bytes(image_format="PNG", size=(200, 400), **save_options):
    output = BytesIO()
    Image.radial_gradient("L").resize(size).convert("RGB").save(
        output, image_format, **save_options
    )
    return output.getvalue()
