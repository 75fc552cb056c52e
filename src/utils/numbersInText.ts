// A national number in groups, or a 116 helpline such as 116 123.
const GROUPED_PHONE_NUMBER_PATTERN = /\b(?:0\d{2,4}|116)(?:[ \u00A0]\d{2,7})+\b/g;

// Three or more digits that are not part of an amount, a decimal or a time.
const DIGIT_RUN_PATTERN = /(?<![£\d]|\d[.,:])\d{3,}(?:\u00A0\d+)*(?![\d%]|[.,:]\d)/g;
const YEAR_OR_ROUND_NUMBER_PATTERN = /^(?:(?:19|20)\d\d|[1-9]\d*0)$/;
const UNIT_PATTERN =
  /^[ -](?:second|minute|hour|day|week|month|year|pound|mile|metre|letter|character|word|digit)s?\b/;
const DIALLING_VERB_PATTERN = /\b(?:call|ring|dial|phone|text|type) “?$/i;

/** Spaces out the digits of telephone numbers and short codes, which engines read as quantities. */
export function formatForSpeech(text: string): string {
  const joinedText = joinPhoneNumberGroups(text);
  return joinedText.replace(DIGIT_RUN_PATTERN, (digits: string, offset: number) => {
    const isDialled = DIALLING_VERB_PATTERN.test(joinedText.slice(0, offset));
    const hasUnit = UNIT_PATTERN.test(joinedText.slice(offset + digits.length));
    if (hasUnit || (!isDialled && YEAR_OR_ROUND_NUMBER_PATTERN.test(digits))) {
      return digits;
    }
    return digits
      .split('\u00A0')
      .map((group) => [...group].join(' '))
      .join(', ');
  });
}

/** Joins the groups of each telephone number with no-break spaces. */
export function joinPhoneNumberGroups(text: string): string {
  return text.replace(GROUPED_PHONE_NUMBER_PATTERN, (number) => number.replaceAll(' ', '\u00A0'));
}
