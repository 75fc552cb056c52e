import { findSensitiveInput, mentionsPassword } from './search/sensitiveInput';

export function isQueryStorable(text: string): boolean {
  return findSensitiveInput(text) === null && !mentionsPassword(text);
}
