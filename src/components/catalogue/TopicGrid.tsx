import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useImageUri } from '../../hooks/useImageUri';
import { useTextScale } from '../../hooks/useTextScale';
import { strings } from '../../i18n/en';
import { radii, spacing, useColors } from '../../theme';
import type { Topic } from '../../types/api';
import { ScaledText } from '../common/ScaledText';
import { SectionTitle } from '../common/SectionTitle';
import { usePanelStyle } from '../common/SurfacePanel';
import { TouchTarget } from '../common/TouchTarget';

interface TopicProps {
  topic: Topic;
}

export function TopicThumbnail({ topic }: TopicProps): ReactNode {
  const uri = useImageUri(topic.pictureUrl);
  const { isStacked } = useTextScale();
  return !isStacked && <Image accessibilityLabel="" source={uri} style={styles.thumbnail} />;
}

function TopicImage({ topic }: TopicProps): ReactNode {
  const colors = useColors();
  const uri = useImageUri(topic.pictureUrl);
  return (
    <View style={[styles.imageFrame, { backgroundColor: colors.tint }]}>
      <View style={styles.imageSpacer} />
      <Image accessibilityLabel="" source={uri} style={StyleSheet.absoluteFill} />
    </View>
  );
}

function TopicTile({ topic }: TopicProps): ReactNode {
  const navigation = useAppNavigation();
  const { isStacked } = useTextScale();
  return (
    <TouchTarget
      aria-label={topic.name}
      onPress={() => navigation.navigate('Topic', { topicId: topic.id })}
      style={[usePanelStyle(), styles.tile, { flexBasis: isStacked ? '100%' : '40%' }]}
    >
      <TopicImage topic={topic} />
      <ScaledText variant="label" style={styles.label}>
        {topic.name}
      </ScaledText>
    </TouchTarget>
  );
}

export function TopicGrid(): ReactNode {
  const { topics } = useCatalogue();
  return (
    <>
      <SectionTitle title={strings.home.topics} />
      <View style={styles.grid}>
        {topics.map((topic) => (
          <TopicTile key={topic.id} topic={topic} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  // The frame is never wider than the image's own shape, so only its sides are cropped.
  imageFrame: { minHeight: 104 },
  imageSpacer: { width: '100%', aspectRatio: 10 / 3 },
  thumbnail: { width: 88, height: 68, borderRadius: radii.control },
  label: { padding: spacing.md },
});
