import type { PropsWithChildren, ReactNode } from 'react';

import type { OrganisationEntry } from '../../utils/catalogueIndex';
import { ListLayout } from '../common/ScreenLayout';
import { OrganisationCard } from './OrganisationCard';

interface OrganisationListProps extends PropsWithChildren {
  headerColor?: string;
  header?: ReactNode;
  entries: OrganisationEntry[];
}

export function OrganisationList({ entries, ...layoutProps }: OrganisationListProps): ReactNode {
  return (
    <ListLayout
      {...layoutProps}
      items={entries}
      getKey={(entry) => entry.organisation.id}
      renderItem={(entry) => <OrganisationCard {...entry} />}
    />
  );
}
