import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { strings } from '../../i18n/en';
import { resetStore } from '../../store/persistence';
import { ActionButton } from '../common/ActionButton';
import { NavigationCard } from '../common/NavigationCard';
import { SectionTitle } from '../common/SectionTitle';

interface AskHistoryProps {
  onSelect(query: string): void;
}

export function AskHistory({ onSelect }: AskHistoryProps): ReactNode {
  const { askHistory } = useRuntime().stores;
  const { queries } = useStore(askHistory);
  if (queries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={strings.search.history} />
      {queries.map(({ text }) => (
        <NavigationCard key={text} title={text} onPress={() => onSelect(text)} />
      ))}
      <ActionButton
        icon="trash-outline"
        label={strings.search.clearHistory}
        onPress={() => resetStore(askHistory)}
      />
    </>
  );
}
