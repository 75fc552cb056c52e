import type { GuideSummary } from '../../types/api';
import { classifyText } from './urgentClassifier/classifyText';
import { DANGER_RULES } from './urgentRules/danger';
import { EMERGENCY_RULES } from './urgentRules/emergency';
import { NHS_111_RULES } from './urgentRules/nhs111';
import { normalizeText } from './urgentRules/normalizeText';
import { matchesRule, type UrgentRule } from './urgentRules/rule';
import { SAMARITANS_RULES } from './urgentRules/samaritans';
import { SCAM_RULES } from './urgentRules/scam';

export type UrgentAdviceKind = 'emergency' | 'samaritans' | 'nhs111' | 'scam';

const RULES_BY_PRIORITY: { advice: UrgentAdviceKind; rules: UrgentRule[] }[] = [
  { advice: 'emergency', rules: [...EMERGENCY_RULES, ...DANGER_RULES] },
  { advice: 'samaritans', rules: SAMARITANS_RULES },
  { advice: 'nhs111', rules: NHS_111_RULES },
  { advice: 'scam', rules: SCAM_RULES },
];

// Slugs never change, and the slugs of one task share a suffix.
const SAFE_SLUG_SUFFIXES: Record<UrgentAdviceKind, string[]> = {
  emergency: [],
  samaritans: [],
  nhs111: ['get-emergency-medicine', 'check-symptoms', 'find-pharmacy'],
  scam: [
    'call-159',
    'freeze-card',
    'report-lost-card',
    'spot-scam-message',
    'report-scam-text',
    'report-scam-email',
    'block-caller',
  ],
};

/** Returns the most urgent advice that either a rule or the classifier gives for `text`. */
export function findUrgentAdvice(text: string): UrgentAdviceKind | null {
  const normalizedText = normalizeText(text);
  // Search opens with an empty query, which must not wait for the rules to compile.
  if (normalizedText === '') {
    return null;
  }
  const classifiedAdvice = classifyText(normalizedText);
  const match = RULES_BY_PRIORITY.find(
    ({ advice, rules }) =>
      advice === classifiedAdvice || rules.some((rule) => matchesRule(normalizedText, rule)),
  );
  return match?.advice ?? null;
}

/** False unless `guide` is listed as supporting `advice`, so that a new guide is hidden by default. */
export function isGuideSafeWithAdvice(guide: GuideSummary, advice: UrgentAdviceKind): boolean {
  return SAFE_SLUG_SUFFIXES[advice].some((suffix) => guide.slug.endsWith(suffix));
}
