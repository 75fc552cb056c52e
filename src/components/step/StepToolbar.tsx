import type { ReactNode } from 'react';

import { useAnchoredPress } from '../../hooks/useScrollControls';
import { useSettings } from '../../hooks/useSettings';
import { type StepModals, useModalButton } from '../../hooks/useStepModals';
import { useStepSpeech } from '../../hooks/useStepSpeech';
import { useTextScale } from '../../hooks/useTextScale';
import { strings } from '../../i18n/en';
import type { Step } from '../../types/api';
import { NEXT_TEXT_BOOST } from '../../utils/fontSize';
import { ActionButton } from '../common/ActionButton';
import { AdaptiveRow } from '../common/AdaptiveRow';
import { AutoReadSwitch } from '../settings/AutoReadSwitch';
import { SpeechButton } from './SpeechButton';
import { SpeechStatus } from './SpeechStatus';

interface StepToolbarProps {
  step: Step;
  modals: StepModals;
  /** True when the image above can shrink to make room for the speech status. */
  isStatusAbove: boolean;
}

export function StepToolbar({ step, modals, isStatusAbove }: StepToolbarProps): ReactNode {
  const { speech, isAutoReadOffered } = useStepSpeech(step);
  const { textBoost, isAutoReadEnabled, changeAccountSettings } = useSettings();
  const { isStacked } = useTextScale();
  const explainButtonProps = useModalButton(modals, 'Explanation');
  const boostButtonProps = useAnchoredPress(() =>
    changeAccountSettings({ textBoost: NEXT_TEXT_BOOST[textBoost] }),
  );
  const layoutProps = isStacked ? {} : ({ iconPosition: 'top', isLabelSplit: true } as const);
  const status = (
    <>
      {/* The volume hint would shrink the image at every step that is read automatically. */}
      {(!isAutoReadEnabled || speech.hasFailed) && <SpeechStatus speech={speech} />}
      {isAutoReadOffered && <AutoReadSwitch />}
    </>
  );

  return (
    <>
      {isStatusAbove && status}
      <AdaptiveRow>
        <SpeechButton speech={speech} {...layoutProps} />
        <ActionButton
          icon="bulb-outline"
          label={strings.step.explain}
          {...layoutProps}
          {...explainButtonProps}
        />
        <ActionButton
          icon="text-outline"
          label={strings.step.textBoostLabel[textBoost]}
          accessibilityHint={strings.step.textBoostHint[textBoost]}
          {...layoutProps}
          {...boostButtonProps}
        />
      </AdaptiveRow>
      {!isStatusAbove && status}
    </>
  );
}
