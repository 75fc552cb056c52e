import type { ReactNode } from 'react';

import { BottomSheet } from '../components/common/BottomSheet';
import { ScaledText } from '../components/common/ScaledText';
import { LoadingView } from '../components/common/StatusView';
import { ReturnToStepButton } from '../components/step/ReturnToStepButton';
import { SpeechButton } from '../components/step/SpeechButton';
import { SpeechStatus } from '../components/step/SpeechStatus';
import { useExplanation } from '../hooks/useExplanation';
import { useRouteStep } from '../hooks/useRouteStep';
import { useSpeech } from '../hooks/useSpeech';
import { useUsageEvent } from '../hooks/useUsageEvent';
import { strings } from '../i18n/en';
import type { ScreenProps } from '../types/navigation';
import { getSizingText } from '../utils/guideText';

export function ExplanationScreen({ navigation, route }: ScreenProps<'Explanation'>): ReactNode {
  const { guide, step } = useRouteStep(route.params);
  const explanation = useExplanation(step, guide.version);
  const speech = useSpeech(explanation ?? '');
  useUsageEvent('explanation_opened', guide.id, step.index);

  return (
    <BottomSheet
      title={strings.explanation.title}
      footer={<ReturnToStepButton />}
      onClose={navigation.goBack}
    >
      {explanation === null ? (
        <LoadingView />
      ) : (
        <ScaledText variant="explanation" sizingText={`${getSizingText(guide)} ${explanation}`}>
          {explanation}
        </ScaledText>
      )}
      <SpeechStatus speech={speech} />
      <SpeechButton speech={speech} disabled={explanation === null} />
    </BottomSheet>
  );
}
