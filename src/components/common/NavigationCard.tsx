import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ScaledIcon } from './ScaledIcon';
import { ScaledText } from './ScaledText';
import { usePanelStyle } from './SurfacePanel';
import { TouchTarget } from './TouchTarget';

interface NavigationCardProps extends PropsWithChildren {
  title: string;
  details?: string[];
  image?: ReactNode;
  /** What a screen reader says for `children`, since the card is a single element. */
  childrenLabel?: string;
  onPress(): void;
}

export function NavigationCard({
  title,
  details = [],
  image,
  childrenLabel,
  onPress,
  children,
}: NavigationCardProps): ReactNode {
  const label = [title, ...details, childrenLabel].filter(Boolean).join(', ');
  return (
    <TouchTarget aria-label={label} onPress={onPress} style={usePanelStyle()}>
      <View style={styles.row}>
        {image}
        <View style={styles.text}>
          <ScaledText variant="cardTitle">{title}</ScaledText>
          {details.map((detail) => (
            <ScaledText key={detail} variant="detail" color="mutedText">
              {detail}
            </ScaledText>
          ))}
        </View>
        <ScaledIcon name="chevron-forward" />
      </View>
      {children}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
