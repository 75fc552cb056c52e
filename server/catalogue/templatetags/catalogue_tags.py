import re

from django import template
from django.utils.html import format_html

from catalogue import images
from catalogue.icons import CODE_POINTS_BY_ICON_NAME
from catalogue.sentences import split_sentences

register = template.Library()


@register.simple_tag(name="icon")
def render_icon(name: str) -> str:
    glyph = chr(CODE_POINTS_BY_ICON_NAME[name])
    return format_html('<span class="icon" aria-hidden="true" data-glyph="{}"></span>', glyph)


@register.filter
def bold_first_sentence(text: str) -> str:
    first_sentence, *other_sentences = split_sentences(text)
    return format_html("<strong>{}</strong> {}", first_sentence, " ".join(other_sentences))


@register.filter(is_safe=True)
def join_digit_groups(text: str) -> str:
    """Puts no-break spaces between digits, so that a telephone number never wraps."""
    return re.sub(r"(?<=\d) (?=\d)", "\N{NO-BREAK SPACE}", text)


@register.inclusion_tag("catalogue/admin/redaction_dialog.html", name="redaction_dialog")
def build_redaction_dialog_context() -> dict[str, object]:
    return {
        "max_width": images.MAX_STORED_WIDTH,
        "max_height": images.MAX_STORED_HEIGHT,
        "unsupported_format_message": images.UNSUPPORTED_FORMAT_MESSAGE,
    }
