import type { ReactNode, Ref } from 'react';
import type { View } from 'react-native';

import { useSetting } from '../../hooks/useSetting';
import { useSpeech } from '../../hooks/useSpeech';
import { useTextScale } from '../../hooks/useTextScale';
import { strings } from '../../i18n/en';
import { NEXT_TEXT_BOOST } from '../../utils/fontSize';
import { ActionButton } from '../common/ActionButton';
import { AdaptiveRow } from '../common/AdaptiveRow';
import { SpeechButton } from './SpeechButton';
import { SpeechStatus } from './SpeechStatus';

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
  const [textBoost, setTextBoost] = useSetting('textBoost');
  const { isStacked } = useTextScale();
  const iconPosition = isStacked ? 'start' : 'top';

  return (
    <>
      {/* The status goes on the side where it does not move the button that was just pressed. */}
      {!isStacked && <SpeechStatus speech={speech} />}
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
          onPress={() => setTextBoost(NEXT_TEXT_BOOST[textBoost])}
          iconPosition={iconPosition}
        />
      </AdaptiveRow>
      {isStacked && <SpeechStatus speech={speech} />}
    </>
  );
}
