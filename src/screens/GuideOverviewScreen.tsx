import type { ReactNode } from 'react';

import { ActionButton } from '../components/common/ActionButton';
import { NoticeBanner } from '../components/common/NoticeBanner';
import { getErrorStatus } from '../components/common/StatusView';
import { GuideOverview } from '../components/guide/GuideOverview';
import { GuideStatusLayout } from '../components/guide/GuideStatusLayout';
import { useCatalogue } from '../hooks/useCatalogue';
import { useGuide } from '../hooks/useGuide';
import { strings } from '../i18n/en';
import type { ScreenProps } from '../types/navigation';

export function GuideOverviewScreen({ route }: ScreenProps<'GuideOverview'>): ReactNode {
  const { slug } = route.params;
  const request = useGuide(slug);
  const catalogueEntry = useCatalogue().guideEntries.find(({ guide }) => guide.slug === slug);

  if (request.guide) {
    return <GuideOverview guide={request.guide} organisation={request.guide.organisation} />;
  }
  // The catalogue has everything that the overview shows, so it does not wait for the steps.
  if (catalogueEntry && !request.isUnavailable) { const status = request.failure && getErrorStatus(request.failure.code);
    const errorNotice = status && (
      <NoticeBanner isWarning isAnnounced icon={status.icon} text={status.message}>
        <ActionButton icon="refresh" label={strings.common.retry} onPress={request.retryLoad} />
      </NoticeBanner>
    );
    return <GuideOverview {...catalogueEntry} errorNotice={errorNotice} />;
  }
  return <GuideStatusLayout {...request} />;
}
