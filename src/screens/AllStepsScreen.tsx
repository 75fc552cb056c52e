import type { ReactNode } from 'react';

import { ActionButton } from '../components/common/ActionButton';
import { ScaledText } from '../components/common/ScaledText';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { SurfacePanel } from '../components/common/SurfacePanel';
import { GuideStatusLayout } from '../components/guide/GuideStatusLayout';
import { PasswordWarning } from '../components/step/PasswordWarning';
import { useGuide } from '../hooks/useGuide';
import { strings } from '../i18n/en';
import type { ScreenProps } from '../types/navigation';

export function AllStepsScreen({ navigation, route }: ScreenProps<'AllSteps'>): ReactNode {
  const request = useGuide(route.params.slug);
  const { guide } = request;
  if (guide === undefined) {
    return <GuideStatusLayout {...request} />;
  }
  return (
    <ScreenLayout>
      <ScreenTitle title={guide.title} />
      <ScaledText>{strings.allSteps.introduction}</ScaledText>
      {guide.steps.map((step) => (
        <SurfacePanel
          key={step.id}
          title={strings.common.stepPosition(step.index, guide.stepCount)}
        >
          {step.passwordWarning && <PasswordWarning />}
          <ScaledText variant="lead">{step.text}</ScaledText>
        </SurfacePanel>
      ))}
      <ActionButton variant="primary" label={strings.allSteps.close} onPress={navigation.goBack} />
    </ScreenLayout>
  );
}
