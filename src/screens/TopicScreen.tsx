import type { ReactNode } from 'react';

import { OrganisationList } from '../components/catalogue/OrganisationList';
import { TintedHeader } from '../components/catalogue/TintedHeader';
import { TopicThumbnail } from '../components/catalogue/TopicGrid';
import { EmptyListLayout } from '../components/common/StatusLayout';
import { useCatalogue } from '../hooks/useCatalogue';
import { strings } from '../i18n/en';
import { useTopicTint } from '../theme';
import type { ScreenProps } from '../types/navigation';

export function TopicScreen({ route }: ScreenProps<'Topic'>): ReactNode {
  const { topicId } = route.params;
  const { topics, organisationEntries } = useCatalogue();
  const tint = useTopicTint(topicId);
  const topic = topics.find((candidate) => candidate.id === topicId);
  if (topic === undefined) {
    return <EmptyListLayout />;
  }

  const entries = organisationEntries.filter((entry) => entry.organisation.topicId === topicId);
  const header = (
    <TintedHeader
      color={tint}
      title={topic.name}
      detail={strings.common.guideCount(entries.flatMap((entry) => entry.guides).length)}
      startImage={<TopicThumbnail topic={topic} />}
    />
  );
  return <OrganisationList headerColor={tint} header={header} entries={entries} />;
}
