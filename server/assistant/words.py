import re
import unicodedata

APOSTROPHE_PATTERN = re.compile("['‘’`\N{ACUTE ACCENT}\N{MODIFIER LETTER APOSTROPHE}]")
# Format characters, and accents once NFKD has separated them from their letters.
IGNORED_CATEGORIES = {"Cf", "Mn"}


def split_words(text: str) -> list[str]:
    """Returns lower-case words without accents, apostrophes or invisible format characters."""
    decomposed_text = unicodedata.normalize("NFKD", APOSTROPHE_PATTERN.sub("", text))
    plain_text = "".join(
        char for char in decomposed_text if unicodedata.category(char) not in IGNORED_CATEGORIES
    )
    return re.findall(r"[a-z0-9]+", plain_text.lower())
