import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useScrollOverflow } from '../../hooks/useScrollOverflow';
import { contentColumn, spacing } from '../../theme';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScrollArea } from './ScrollArea';
import { ScrollCue } from './ScrollCue';

interface ScreenLayoutProps extends PropsWithChildren<ScreenFrameProps> {
  /** Spans the window above the content column, and scrolls with it. */
  header?: ReactNode;
  /** The content scrolls to the top whenever this changes. */
  scrollResetKey?: unknown;
}

export function ScreenLayout({
  header,
  scrollResetKey,
  children,
  ...frameProps
}: ScreenLayoutProps): ReactNode {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollArea resetKey={scrollResetKey}>
        {header}
        <View style={styles.content}>{children}</View>
      </ScrollArea>
    </ScreenFrame>
  );
}

// The number of cards that fill a phone's window. The rest render after the first frame.
const FIRST_SCREEN_ITEM_COUNT = 6;

interface ListLayoutProps<Item> extends PropsWithChildren<ScreenFrameProps> {
  header?: ReactNode;
  items: Item[];
  getKey(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
}

/** A screen whose list grows with the catalogue, and is therefore virtualised. `children` precede it. */
export function ListLayout<Item>({
  header,
  items,
  getKey,
  renderItem,
  children,
  ...frameProps
}: ListLayoutProps<Item>): ReactNode {
  const { hasMoreBelow, scrollProps } = useScrollOverflow();
  return (
    <ScreenFrame {...frameProps}>
      <View style={styles.listFrame}>
        <FlatList
          data={items}
          initialNumToRender={FIRST_SCREEN_ITEM_COUNT}
          keyExtractor={getKey}
          renderItem={({ item, index }) => (
            <View style={styles.listItem}>{renderItem(item, index)}</View>
          )}
          ListHeaderComponent={
            <>
              {header}
              <View style={styles.listHeader}>{children}</View>
            </>
          }
          contentContainerStyle={styles.listContent}
          {...scrollProps}
        />
        {hasMoreBelow && <ScrollCue />}
      </View>
    </ScreenFrame>
  );
}

const spacedColumn = { ...contentColumn, gap: spacing.md };

const styles = StyleSheet.create({
  content: { ...spacedColumn, flexGrow: 1, paddingTop: spacing.xs, paddingBottom: spacing.md },
  listFrame: { flex: 1 },
  listContent: { paddingBottom: spacing.lg },
  listHeader: { ...spacedColumn, paddingTop: spacing.xs },
  listItem: { ...spacedColumn, paddingTop: spacing.md },
});
