import type { ReactNode } from 'react';

import { IndependenceNotice } from '../components/catalogue/IndependenceNotice';
import { OrganisationHeader } from '../components/catalogue/OrganisationHeader';
import { NavigationCard } from '../components/common/NavigationCard';
import { ListLayout } from '../components/common/ScreenLayout';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { SectionTitle } from '../components/common/SectionTitle';
import { EmptyListLayout } from '../components/common/StatusLayout';
import { useCatalogue } from '../hooks/useCatalogue';
import { strings } from '../i18n/en';
import type { ScreenProps } from '../types/navigation';

export function OrganisationScreen({ navigation, route }: ScreenProps<'Organisation'>): ReactNode {
  const { organisationId } = route.params;
  const { topics, organisationEntries } = useCatalogue();
  const entry = organisationEntries.find(({ organisation }) => organisation.id === organisationId);
  if (entry === undefined) {
    return <EmptyListLayout />;
  }

  const { organisation, guides } = entry;
  const topicName = topics.find((topic) => topic.id === organisation.topicId)?.name ?? '';
  const header = (
    <>
      <OrganisationHeader logoUrl={organisation.logoUrl} detail={topicName}>
        <ScreenTitle title={organisation.name} />
      </OrganisationHeader>
      <IndependenceNotice organisation={organisation} />
      <SectionTitle title={strings.common.guideCount(guides.length)} />
    </>
  );
  return (
    <ListLayout
      items={guides}
      getKey={(guide) => guide.id}
      renderItem={(guide) => (
        <NavigationCard
          title={guide.title}
          details={[strings.common.guideLength(guide.stepCount, guide.minutes)]}
          onPress={() => navigation.navigate('GuideOverview', { slug: guide.slug })}
        />
      )}
    >
      {header}
    </ListLayout>
  );
}
