import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useRef,
} from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { ScrollViewContext } from '../../hooks/useScrollAboveKeyboard';
import { contentColumn, spacing } from '../../theme';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface ScreenLayoutProps extends PropsWithChildren<ScreenFrameProps> {
  /** The content scrolls to the top whenever this changes. */
  scrollResetKey?: number;
}

export function ScreenLayout({
  scrollResetKey,
  children,
  ...frameProps
}: ScreenLayoutProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);

  useLayoutEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        persistentScrollbar
      >
        <ScrollViewContext value={scrollViewRef}>{children}</ScrollViewContext>
      </ScrollView>
    </ScreenFrame>
  );
}

interface ListLayoutProps<Item> {
  header: ReactNode;
  items: Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
}

/** A screen whose list grows with the catalogue, and is therefore virtualised. */
export function ListLayout<Item>({
  header,
  items,
  getKey,
  renderItem,
}: ListLayoutProps<Item>): ReactNode {
  return (
    <ScreenFrame>
      <FlatList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => <View style={styles.listItem}>{renderItem(item)}</View>}
        ListHeaderComponent={<View style={styles.listHeader}>{header}</View>}
        contentContainerStyle={styles.listContent}
        persistentScrollbar
      />
    </ScreenFrame>
  );
}

const paddedColumn = { ...contentColumn, paddingTop: spacing.xs, paddingBottom: spacing.lg };

const styles = StyleSheet.create({
  content: { ...paddedColumn, flexGrow: 1, gap: spacing.md },
  listContent: paddedColumn,
  listHeader: { gap: spacing.md },
  listItem: { paddingTop: spacing.md },
});
