import { findSensitiveInput, mentionsPassword } from './search/sensitiveInput';
import { findUrgentAdvice } from './search/urgentAdvice';

/** An urgent query is private: whoever opens Search next would see it. */
export function isQueryStorable(text: string): boolean {
  return (
    findSensitiveInput(text) === null && !mentionsPassword(text) && findUrgentAdvice(text) === null
  );
}
