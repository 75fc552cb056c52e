import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OrganisationList } from '../components/catalogue/OrganisationList';
import { TopicImage } from '../components/catalogue/TopicGrid';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { useCatalogue } from '../hooks/useCatalogue';
import { useTextScale } from '../hooks/useTextScale';
import { radii } from '../theme';
import type { ScreenProps } from '../types/navigation';

export function TopicScreen({ route }: ScreenProps<'Topic'>): ReactNode {
  const { topicId } = route.params;
  const { topics, organisationEntries } = useCatalogue();
  const { hasDecoration } = useTextScale();
  const topic = topics.find((candidate) => candidate.id === topicId);
  const entries = organisationEntries.filter((entry) => entry.organisation.topicId === topicId);

  const header = topic && (
    <>
      {hasDecoration && (
        <View style={styles.image}>
          <TopicImage topic={topic} />
        </View>
      )}
      <ScreenTitle title={topic.name} />
    </>
  );
  return <OrganisationList header={header} entries={entries} />;
}

const styles = StyleSheet.create({
  image: { overflow: 'hidden', borderRadius: radii.panel },
});
