import type { ReactNode } from 'react';

import { useAskHistory } from '../../hooks/useAskHistory';
import { strings } from '../../i18n/en';
import { ActionButton } from '../common/ActionButton';
import { NavigationCard } from '../common/NavigationCard';
import { SectionTitle } from '../common/SectionTitle';

interface AskHistoryProps {
  onSelect(query: string): void;
}

export function AskHistory({ onSelect }: AskHistoryProps): ReactNode {
  const { queries, clearQueries } = useAskHistory();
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
        onPress={clearQueries}
      />
    </>
  );
}
