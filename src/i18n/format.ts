export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatDate(isoDate: string): string {
  const options = { day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' } as const;
  return new Date(isoDate).toLocaleDateString('en-GB', options);
}

/** Formats a time within the next 24 hours, rounded up to a minute: "2:05 pm tomorrow". */
export function formatUpcomingTime(time: Date): string {
  const roundedTime = new Date(Math.ceil(time.getTime() / 60_000) * 60_000);
  const hours = roundedTime.getHours();
  const minutes = String(roundedTime.getMinutes()).padStart(2, '0');
  const day = roundedTime.getDate() === new Date().getDate() ? 'today' : 'tomorrow';
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'am' : 'pm'} ${day}`;
}

const CHARACTER_NAMES: [RegExp, string][] = [
  [/\p{Pd}/u, 'a dash'],
  [/[()]/, 'a bracket'],
  [/\./, 'a full stop'],
  [/o/i, 'a letter O instead of a zero'],
  [/\p{L}/u, 'a letter'],
];

export function formatCharacterName(character: string): string {
  return CHARACTER_NAMES.find(([pattern]) => pattern.test(character))?.[1] ?? `a “${character}”`;
}
