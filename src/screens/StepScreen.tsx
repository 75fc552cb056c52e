import type { ReactNode } from 'react';

import { GuideStatusLayout } from '../components/guide/GuideStatusLayout';
import { GuideStepper } from '../components/step/GuideStepper';
import { usePinnedGuide } from '../hooks/useGuide';
import type { ScreenProps } from '../types/navigation';

export function StepScreen({ route }: ScreenProps<'Step'>): ReactNode {
  const { slug, shouldRestart = false } = route.params;
  const request = usePinnedGuide(slug);
  if (request.guide === undefined) {
    return <GuideStatusLayout {...request} />;
  }
  return <GuideStepper guide={request.guide} shouldRestart={shouldRestart} />;
}
