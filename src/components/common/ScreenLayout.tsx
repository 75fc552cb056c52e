import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { contentColumn, spacing } from '../../theme';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface ScrollContentProps extends PropsWithChildren {
  ref?: Ref<ScrollView>;
}

export function ScrollContent({ ref, children }: ScrollContentProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
    >
      {children}
    </ScrollView>
  );
}

export function ScreenLayout({
  children,
  ...frameProps
}: PropsWithChildren<ScreenFrameProps>): ReactNode {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollContent>{children}</ScrollContent>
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
