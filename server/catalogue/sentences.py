import re

ABBREVIATIONS = {"Dr.", "St.", "Mr.", "Mrs.", "Ms.", "e.g.", "i.e."}
SENTENCE_END_PATTERN = re.compile(r"[.!?…][”’\"')]*\Z")
# A full stop or question mark inside a quoted label, as in “Where to?”, does not end a sentence.
SENTENCE_BOUNDARY_PATTERN = re.compile(r"(?<=[.!?])\s+(?![^“”]*”)|(?<=[.!?]”)\s+(?=[A-Z])")


def has_sentence_ending(text: str) -> bool:
    return SENTENCE_END_PATTERN.search(text) is not None


def split_sentences(text: str) -> list[str]:
    curly_quoted_text = re.sub(r'"([^"]*)"', r"“\1”", text.strip())
    sentences: list[str] = []
    for fragment in SENTENCE_BOUNDARY_PATTERN.split(curly_quoted_text):
        if sentences and sentences[-1].split()[-1].lstrip("(‘") in ABBREVIATIONS:
            sentences[-1] += f" {fragment}"
        else:
            sentences.append(fragment)
    return sentences
