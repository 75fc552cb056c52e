import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import { useTextScale } from '../../hooks/useTextScale';
import { strings } from '../../i18n/en';
import { contentColumn, palette, radii, sizes, spacing, useColors } from '../../theme';
import { ActionButton } from '../common/ActionButton';
import { ScaledIcon } from '../common/ScaledIcon';
import { ScaledText } from '../common/ScaledText';
import { TouchTarget } from '../common/TouchTarget';
import { BrandMark } from './BrandMark';

// In a narrower window the mark would push Settings onto a second row.
const MIN_WIDTH_FOR_BRAND_MARK = 350;

export function HomeHeader(): ReactNode {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { isStacked } = useTextScale();
  const { width } = useWindowDimensions();
  const hasRoomForMark = !isStacked && width >= MIN_WIDTH_FOR_BRAND_MARK;
  const headingRef = useAccessibilityFocus();

  return (
    <View style={[styles.header, { backgroundColor: colors.header }]}>
      <View style={styles.circle} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <View ref={headingRef} accessible role="heading" style={styles.brand}>
            {hasRoomForMark && <BrandMark />}
            <ScaledText variant="compactTitle" color="onHeader">
              {strings.appName}
            </ScaledText>
          </View>
          <ActionButton
            variant="headerPill"
            icon="settings-outline"
            label={strings.settings.title}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        {!isStacked && <ScaledText color="onHeader">{strings.tagline}</ScaledText>}
        <TouchTarget
          aria-label={strings.search.prompt}
          onPress={() => navigation.navigate('Search')}
          style={[styles.searchBox, { backgroundColor: colors.surface }]}
        >
          <ScaledIcon name="search" />
          <ScaledText variant="label" weight="regular" style={styles.searchText}>
            {strings.search.prompt}
          </ScaledText>
        </TouchTarget>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  circle: {
    position: 'absolute',
    top: -130,
    right: -40,
    width: 280,
    height: 280,
    borderRadius: radii.pill,
    borderWidth: 36,
    borderColor: palette.gold,
    opacity: 0.1,
  },
  content: { ...contentColumn, gap: spacing.md, paddingTop: spacing.md, paddingBottom: 20 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  searchBox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.primaryButton,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: palette.gold,
    borderRadius: radii.control,
  },
  searchText: { flex: 1 },
});
