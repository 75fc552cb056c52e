import type { ReactNode } from 'react';

import { ActionButton } from '../common/ActionButton';
import { SectionTitle } from '../common/SectionTitle';

interface HomeSectionProps<Item> {
  title: string;
  items: Item[];
  maxItemCount: number;
  renderItem(item: Item): ReactNode;
  getShowAllLabel(itemCount: number): string;
  onShowAll(): void;
}

/** Shows the first items and a button for the rest, so that Home stays short. */
export function HomeSection<Item>({
  title,
  items,
  maxItemCount,
  renderItem,
  getShowAllLabel,
  onShowAll,
}: HomeSectionProps<Item>): ReactNode {
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={title} />
      {items.slice(0, maxItemCount).map(renderItem)}
      {items.length > maxItemCount && (
        <ActionButton label={getShowAllLabel(items.length)} onPress={onShowAll} />
      )}
    </>
  );
}
