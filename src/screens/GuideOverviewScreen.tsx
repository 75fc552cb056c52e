import type { ReactNode } from 'react';

import { GuideOverview } from '../components/guide/GuideOverview';
import { GuideStatusLayout } from '../components/guide/GuideStatusLayout';
import { useCatalogue } from '../hooks/useCatalogue';
import { useGuide } from '../hooks/useGuide';
import type { ScreenProps } from '../types/navigation';

export function GuideOverviewScreen({ route }: ScreenProps<'GuideOverview'>): ReactNode {
  const { slug } = route.params;
  const request = useGuide(slug);
  const catalogueEntry = useCatalogue().guideEntries.find(({ guide }) => guide.slug === slug);

  if (request.guide) {
    return <GuideOverview guide={request.guide} organisation={request.guide.organisation} />;
  }
  // The catalogue has everything that the overview shows, so it does not wait for the steps.
  if (catalogueEntry && !request.errorCode) {
    return <GuideOverview {...catalogueEntry} />;
  }
  return <GuideStatusLayout {...request} />;
}
