import type { ReactNode } from 'react';

import { strings } from '../../i18n/en';
import { NavigationCard } from '../common/NavigationCard';
import { SectionTitle } from '../common/SectionTitle';

interface CommonQueriesProps {
  onSelect(query: string): void;
}

export function CommonQueries({ onSelect }: CommonQueriesProps): ReactNode {
  return (
    <>
      <SectionTitle title={strings.search.commonQueriesTitle} />
      {strings.search.commonQueries.map((query) => (
        <NavigationCard key={query} title={query} onPress={() => onSelect(query)} />
      ))}
    </>
  );
}
