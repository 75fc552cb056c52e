import type { ReactNode } from 'react';

import type { OrganisationEntry } from '../../utils/catalogueIndex';
import { ListLayout } from '../common/ScreenLayout';
import { EmptyListLayout } from '../common/StatusLayout';
import { OrganisationCard } from './OrganisationCard';

interface OrganisationListProps {
  header: ReactNode;
  entries: OrganisationEntry[];
}

export function OrganisationList({ header, entries }: OrganisationListProps): ReactNode {
  if (entries.length === 0) {
    return <EmptyListLayout />;
  }
  return (
    <ListLayout
      items={entries}
      getKey={(entry) => entry.organisation.id}
      renderItem={(entry) => <OrganisationCard {...entry} />}
    >
      {header}
    </ListLayout>
  );
}
