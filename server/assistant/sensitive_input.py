"""The app applies the same rules in src/utils/search/sensitiveInput.ts."""

import re
import unicodedata

from assistant.words import split_words
from core.errors import ApiError, ErrorCode

DATE_OR_AMOUNT_PATTERN = re.compile(r"\b[0-3]?\d[/.-][01]?\d[/.-](19|20)\d\d\b|£\d{1,6}\b")
DIGIT_PATTERN = re.compile(r"\d|\b(zero|one|two|three|four|five|six|seven|eight|nine)\b")

# The patterns below apply to the output of mask_digits.
# 13 or more digits in a row, or four groups of four with a short word between them.
CARD_NUMBER_PATTERN = re.compile(r"(0 ?){13}|\b0000( [a-z ]{0,8}0000){3}\b")
SORT_CODE_PATTERN = re.compile(r"\b(00 00 00|000000)\b")
ACCOUNT_NUMBER_PATTERN = re.compile(r"\b0000 ?0000\b")
PIN_NAME = "(pin|pinnumber|passcode|pass code)"
# 4 to 6 digits that are not a year, a card's last digits or part of a telephone number.
PIN_DIGITS = r"(?<!0 )(?<!\bin )(?<!since )(?<!ending )0( ?0){3,5}(?! ?0)"
STATED_PIN_PATTERN = re.compile(
    rf"\b({PIN_NAME}( [a-z]+){{0,6}} {PIN_DIGITS}|{PIN_DIGITS}( [a-z]+){{0,4}} {PIN_NAME})\b"
)


def mask_digits(text: str) -> str:
    """Returns the words and digit groups of `text`, one space apart, with each digit as 0."""
    plain_text = DATE_OR_AMOUNT_PATTERN.sub("x", unicodedata.normalize("NFKC", text).lower())
    masked_text = re.sub("0+", r" \g<0> ", DIGIT_PATTERN.sub("0", plain_text))
    return " ".join(split_words(masked_text))


def reject_sensitive_input(text: str) -> None:
    masked_text = mask_digits(text)
    if SORT_CODE_PATTERN.search(masked_text) and ACCOUNT_NUMBER_PATTERN.search(masked_text):
        raise ApiError(ErrorCode.BANK_DETAILS_DETECTED, "text has a sort code and account number.")
    if CARD_NUMBER_PATTERN.search(masked_text):
        raise ApiError(ErrorCode.CARD_NUMBER_DETECTED, "text has a number of 13 or more digits.")
    if STATED_PIN_PATTERN.search(masked_text):
        raise ApiError(ErrorCode.BANK_DETAILS_DETECTED, "text states a PIN.")
