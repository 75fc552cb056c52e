"""Writes a small content directory."""

from tests.factories import build_image_bytes

TOPICS_YAML = """\
formatVersion: 1
topics: [{slug: health, name: Health, sortOrder: 1, picture: image.webp}]
"""
ORGANISATIONS_YAML = """\
formatVersion: 1
organisations:
  - {slug: nhs, name: NHS, topic: health, logo: image.webp, independenceNote: We are not the NHS.}
"""
STEP_YAML = """\
  - text: Tap “{label}”.
    altText: Touch it once.
    image: image.webp
    imageAlt: A list.
    imageKind: illustration
    highlight: {{x: 0.1, y: 0.2, w: 0.5, h: 0.1}}
"""
GUIDE_YAML = """\
formatVersion: 1
title: Find a café
organisation: nhs
minutes: 3
summary: A summary.
completionText: It worked.
keywords: [0800, no]
steps:
"""


def build_guide_yaml(labels=("One", "Two")):
    return GUIDE_YAML + "".join(STEP_YAML.format(label=label) for label in labels)


def write_guide(directory, yaml_text, slug="first", **write_options):
    guide_directory = directory / "guides" / slug
    guide_directory.mkdir(parents=True, exist_ok=True)
    (guide_directory / "image.webp").write_bytes(build_image_bytes("WEBP"))
    (guide_directory / "guide.yaml").write_text(yaml_text, **{"encoding": "utf-8"} | write_options)


def write_content_directory(directory):
    write_guide(directory, build_guide_yaml())
    (directory / "image.webp").write_bytes(build_image_bytes("WEBP"))
    (directory / "topics.yaml").write_text(TOPICS_YAML)
    (directory / "organisations.yaml").write_text(ORGANISATIONS_YAML)
    return directory
