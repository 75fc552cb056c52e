import type { ReactNode } from 'react';

import { NoticeBanner } from '../components/common/NoticeBanner';
import { RetryButton } from '../components/common/RetryButton';
import { getErrorStatus } from '../components/common/StatusView';
import { GuideOverview } from '../components/guide/GuideOverview';
import { GuideStatusLayout } from '../components/guide/GuideStatusLayout';
import { useGuide, useGuideEntry } from '../hooks/useGuide';
import type { ScreenProps } from '../types/navigation';

export function GuideOverviewScreen({ route }: ScreenProps<'GuideOverview'>): ReactNode {
  const request = useGuide(route.params.slug);
  // The catalogue has most of what the overview shows, so it does not wait for the request.
  const entry = useGuideEntry(route.params.slug);
  if (entry === undefined || request.isUnavailable) {
    return <GuideStatusLayout {...request} />;
  }

  const status = !request.guide && request.failure && getErrorStatus(request.failure.code);
  const errorNotice = status && (
    <NoticeBanner isWarning isAnnounced icon={status.icon} text={status.message}>
      <RetryButton variant="secondary" onPress={request.retryLoad} />
    </NoticeBanner>
  );
  return <GuideOverview {...entry} loadedGuide={request.guide} errorNotice={errorNotice} />;
}
