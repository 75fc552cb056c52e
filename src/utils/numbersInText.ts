// A national number in groups, or a 116 helpline such as 116 123.
const GROUPED_PHONE_NUMBER_PATTERN = /\b(?:0\d{2,4}|116)(?:[ \u00A0]\d{2,7})+\b/g;

/** Joins the groups of each telephone number with no-break spaces. */
export function joinPhoneNumberGroups(text: string): string {
  return text.replace(GROUPED_PHONE_NUMBER_PATTERN, (number) => number.replaceAll(' ', '\u00A0'));
}
