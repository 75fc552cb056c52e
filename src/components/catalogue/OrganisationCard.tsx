import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { strings } from '../../i18n/en';
import type { OrganisationEntry } from '../../utils/catalogueIndex';
import { NavigationCard } from '../common/NavigationCard';

export function OrganisationCard({ organisation, guides }: OrganisationEntry): ReactNode {
  const navigation = useAppNavigation();
  return (
    <NavigationCard
      title={organisation.name}
      details={[strings.common.guideCount(guides.length)]}
      logoUrl={organisation.logoUrl}
      onPress={() => navigation.navigate('Organisation', { organisationId: organisation.id })}
    />
  );
}
