"""The icons that a guide may have: the outline set of Ionicons, which the app bundles."""

import json
from pathlib import Path

CODE_POINTS_BY_ICON_NAME: dict[str, int] = json.loads(
    Path(__file__).with_name("icon_code_points.json").read_bytes()
)


def get_icon_choices() -> dict[str, str]:
    return {
        name: name.removesuffix("-outline").replace("-", " ").capitalize()
        for name in CODE_POINTS_BY_ICON_NAME
    }
