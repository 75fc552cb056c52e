import type { ReactNode } from 'react';

import { useAnchoredPress } from '../../hooks/useScrollControls';
import { useSettings } from '../../hooks/useSettings';
import type { StepLayout } from '../../hooks/useStepLayout';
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

// "Explain differently" needs more width than the other labels when its icon is beside it.
const SIDE_ICON_COLUMN_WEIGHTS = [1.04, 1.32, 0.98];

interface StepToolbarProps extends StepLayout {
  step: Step;
  modals: StepModals;
}

export function StepToolbar({
  step,
  modals,
  isImageFirst,
  hasSideIcons,
}: StepToolbarProps): ReactNode {
  const { speech, isAutoReadOffered } = useStepSpeech(step);
  const { textBoost, isAutoReadEnabled, changeAccountSettings } = useSettings();
  const { isStacked } = useTextScale();
  const explainButtonProps = useModalButton(modals, 'Explanation');
  const boostButtonProps = useAnchoredPress(() =>
    changeAccountSettings({ textBoost: NEXT_TEXT_BOOST[textBoost] }),
  );
  const layoutProps = {
    iconPosition: hasSideIcons ? 'start' : 'top',
    isLabelSplit: !isStacked,
  } as const;
  const status = (
    <>
      {/* The volume hint would shrink the image at every step that is read automatically. */}
      {(!isAutoReadEnabled || speech.hasFailed) && <SpeechStatus speech={speech} />}
      {isAutoReadOffered && <AutoReadSwitch />}
    </>
  );

  return (
    <>
      {/* A flexible image shrinks to make room above the buttons, so that they do not move. */}
      {isImageFirst && status}
      <AdaptiveRow columnWeights={hasSideIcons ? SIDE_ICON_COLUMN_WEIGHTS : []}>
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
      {!isImageFirst && status}
    </>
  );
}
