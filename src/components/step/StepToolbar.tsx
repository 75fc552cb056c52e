import type { ReactNode, Ref } from 'react';
import { useWindowDimensions, type View } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { useSpeech } from '../../hooks/useSpeech';
import { useTextScale } from '../../hooks/useTextScale';
import { strings } from '../../i18n/en';
import { NEXT_TEXT_BOOST } from '../../utils/fontSize';
import { ActionButton } from '../common/ActionButton';
import { AdaptiveRow } from '../common/AdaptiveRow';
import { SpeechButton } from './SpeechButton';
import { SpeechStatus } from './SpeechStatus';

// In a shorter window the step scrolls, and its image has no spare height.
const MIN_HEIGHT_FOR_STATUS_ABOVE = 700;

interface StepToolbarProps {
  spokenText: string;
  explainButtonRef: Ref<View>;
  onExplain(): void;
}

export function StepToolbar({
  spokenText,
  explainButtonRef,
  onExplain,
}: StepToolbarProps): ReactNode {
  const speech = useSpeech(spokenText);
  const { textBoost, changeAccountSettings } = useSettings();
  const { isStacked } = useTextScale();
  const { height } = useWindowDimensions();
  // The status goes on the side where it does not move the button that was just pressed.
  const isStatusAbove = !isStacked && height >= MIN_HEIGHT_FOR_STATUS_ABOVE;
  const iconPosition = isStacked ? 'start' : 'top';

  return (
    <>
      {isStatusAbove && <SpeechStatus speech={speech} />}
      <AdaptiveRow>
        <SpeechButton speech={speech} iconPosition={iconPosition} />
        <ActionButton
          ref={explainButtonRef}
          icon="bulb-outline"
          label={strings.step.explain}
          onPress={onExplain}
          iconPosition={iconPosition}
        />
        <ActionButton
          icon="text-outline"
          label={strings.step.textBoostLabel[textBoost]}
          accessibilityHint={strings.step.textBoostHint[textBoost]}
          onPress={() => changeAccountSettings({ textBoost: NEXT_TEXT_BOOST[textBoost] })}
          iconPosition={iconPosition}
        />
      </AdaptiveRow>
      {!isStatusAbove && <SpeechStatus speech={speech} />}
    </>
  );
}
