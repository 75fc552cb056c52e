import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { GuideStatusLayout } from '../components/guide/GuideStatusLayout';
import { GuideChangeNotice } from '../components/step/GuideChangeNotice';
import { GuideStepper } from '../components/step/GuideStepper';
import { useGuide, usePinnedGuide } from '../hooks/useGuide';
import type { ScreenProps } from '../types/navigation';

export function StepScreen({ route }: ScreenProps<'Step'>): ReactNode {
  const request = useGuide(route.params.slug);
  const isFocused = useIsFocused();
  // Steps must not change while they are being followed, so a later change only adds a notice.
  const guide = usePinnedGuide(request.guide, request.isRevalidated || !isFocused);
  if (guide === undefined) {
    return <GuideStatusLayout {...request} />;
  }
  const hasNewVersion = request.guide !== undefined && request.guide.version !== guide.version;
  const changeNotice = (hasNewVersion || request.isUnavailable) && (
    <GuideChangeNotice slug={guide.slug} change={hasNewVersion ? 'updated' : 'withdrawn'} />
  );
  return <GuideStepper key={guide.version} guide={guide} changeNotice={changeNotice} />;
}
