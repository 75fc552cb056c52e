import type { ReactNode } from 'react';

import { BottomSheet } from '../components/common/BottomSheet';
import { ScaledText } from '../components/common/ScaledText';
import { LoadingView } from '../components/common/StatusView';
import { ReturnToStepButton } from '../components/step/ReturnToStepButton';
import { SheetSpeechControl } from '../components/step/SheetSpeechControl';
import { useExplanation } from '../hooks/useExplanation';
import { useRouteStep } from '../hooks/useRouteStep';
import { useUsageEvent } from '../hooks/useUsageEvent';
import { strings } from '../i18n/en';
import type { ScreenProps } from '../types/navigation';
import { getSizingText } from '../utils/guideText';

export function ExplanationScreen({ navigation, route }: ScreenProps<'Explanation'>): ReactNode {
  const { guide, step } = useRouteStep(route.params);
  const explanation = useExplanation(step, guide.version);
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
      <SheetSpeechControl text={explanation ?? ''} />
    </BottomSheet>
  );
}
