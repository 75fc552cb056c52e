import type { ReactElement, ReactNode } from 'react';

import { GuideIcon } from '../components/catalogue/GuideIcon';
import { IndependenceNotice } from '../components/catalogue/IndependenceNotice';
import { TintedHeader } from '../components/catalogue/TintedHeader';
import { NavigationCard } from '../components/common/NavigationCard';
import { OrganisationLogo } from '../components/common/OrganisationLogo';
import { ListLayout } from '../components/common/ScreenLayout';
import { SectionTitle } from '../components/common/SectionTitle';
import { EmptyListLayout } from '../components/common/StatusLayout';
import { useCatalogue } from '../hooks/useCatalogue';
import { strings } from '../i18n/en';
import { useTopicTint } from '../theme';
import type { GuideSummary } from '../types/api';
import type { ScreenProps } from '../types/navigation';
import { sortBySection } from '../utils/catalogueIndex';

export function OrganisationScreen({ navigation, route }: ScreenProps<'Organisation'>): ReactNode {
  const { topics, organisationEntries } = useCatalogue();
  const entry = organisationEntries.find(
    ({ organisation }) => organisation.id === route.params.organisationId,
  );
  const topic = topics.find(({ id }) => id === entry?.organisation.topicId);
  const tint = useTopicTint(topic?.id ?? '');
  if (entry === undefined || topic === undefined) {
    return <EmptyListLayout />;
  }

  const { organisation } = entry;
  const guides = sortBySection(entry.guides);
  const header = (
    <TintedHeader
      color={tint}
      title={organisation.name}
      detail={`${topic.name} · ${strings.common.guideCount(guides.length)}`}
      startImage={<OrganisationLogo logoUrl={organisation.logoUrl} />}
    />
  );

  function renderGuide(guide: GuideSummary, index: number): ReactElement {
    const startsSection = guide.section !== guides[index - 1]?.section;
    return (
      <>
        {startsSection && <SectionTitle title={guide.section || strings.lists.defaultSection} />}
        <NavigationCard
          title={guide.title}
          details={[strings.common.guideLength(guide.stepCount, guide.minutes)]}
          image={<GuideIcon name={guide.icon} color={tint} />}
          onPress={() => navigation.navigate('GuideOverview', { slug: guide.slug })}
        />
      </>
    );
  }

  return (
    <ListLayout
      headerColor={tint}
      header={header}
      items={guides}
      getKey={(guide) => guide.id}
      renderItem={renderGuide}
    >
      <IndependenceNotice organisation={organisation} />
    </ListLayout>
  );
}
