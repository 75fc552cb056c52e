import { type ReactNode, useState } from 'react';

import { ActionButton } from '../components/common/ActionButton';
import { BottomSheet } from '../components/common/BottomSheet';
import { ScaledText } from '../components/common/ScaledText';
import { LoadingView } from '../components/common/StatusView';
import { SurfacePanel } from '../components/common/SurfacePanel';
import { SpeechButton } from '../components/step/SpeechButton';
import { SpeechStatus } from '../components/step/SpeechStatus';
import { useExplanation } from '../hooks/useExplanation';
import { useRouteStep } from '../hooks/useRouteStep';
import { useSpeech } from '../hooks/useSpeech';
import { useUsageEvent } from '../hooks/useUsageEvent';
import { strings } from '../i18n/en';
import type { ScreenProps } from '../types/navigation';

export function ExplanationScreen({ navigation, route }: ScreenProps<'Explanation'>): ReactNode {
  const { guide, step } = useRouteStep(route.params);
  const { title, mismatch, mismatchAdvice, close } = strings.explanation;
  const explanation = useExplanation(step, guide.version);
  const [isMismatchReported, setIsMismatchReported] = useState(false);
  const explanationParagraphs = explanation === null ? [] : [explanation];
  const paragraphs = isMismatchReported ? mismatchAdvice : explanationParagraphs;
  const isLoading = paragraphs.length === 0;
  const speech = useSpeech(paragraphs.join(' '));
  const eventName = isMismatchReported ? 'screen_mismatch_reported' : 'explanation_opened';
  useUsageEvent(eventName, step.guideId, step.index);

  return (
    <BottomSheet
      title={isMismatchReported ? mismatch : title}
      footer={<ActionButton variant="primary" label={close} onPress={navigation.goBack} />}
      onClose={navigation.goBack}
    >
      <SurfacePanel>
        {isLoading && <LoadingView />}
        {paragraphs.map((paragraph) => (
          <ScaledText key={paragraph} variant="lead">
            {paragraph}
          </ScaledText>
        ))}
      </SurfacePanel>
      <SpeechStatus speech={speech} />
      <SpeechButton speech={speech} disabled={isLoading} />
      {!isMismatchReported && (
        <ActionButton
          icon="help-circle-outline"
          label={mismatch}
          onPress={() => setIsMismatchReported(true)}
        />
      )}
    </BottomSheet>
  );
}
