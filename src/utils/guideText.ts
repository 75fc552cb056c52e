import { strings } from '../i18n/en';
import type { Guide, Step } from '../types/api';

/** Returns the guide's help, or general advice if it has none. */
export function getHelpText(guide: Guide): string {
  return guide.helpText || strings.help.defaultHelp;
}

export function getSpokenHelp(guide: Guide): string {
  const callText = guide.helpPhoneNumber && ` ${strings.common.call(guide.helpPhoneNumber)}.`;
  return `${strings.help.anotherWay}: ${getHelpText(guide)}${callText}`;
}

/** Returns the instruction, preceded by the password warning if the step has one. */
export function getFullStepText(step: Step): string {
  const { passwordWarningTitle, passwordWarning } = strings.step;
  return step.passwordWarning
    ? `${passwordWarningTitle} ${passwordWarning} ${step.text}`
    : step.text;
}

/** Returns every instruction, so that all steps get the size that suits the longest word. */
export function getSizingText(guide: Guide): string {
  return guide.steps.map((step) => step.text).join(' ');
}
