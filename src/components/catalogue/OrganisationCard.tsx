import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { strings } from '../../i18n/en';
import type { OrganisationEntry } from '../../utils/catalogueIndex';
import { NavigationCard } from '../common/NavigationCard';
import { OrganisationLogo } from '../common/OrganisationLogo';

export function OrganisationCard({ organisation, guides }: OrganisationEntry): ReactNode {
  const navigation = useAppNavigation();
  return (
    <NavigationCard
      title={organisation.name}
      details={[strings.common.guideCount(guides.length)]}
      image={<OrganisationLogo logoUrl={organisation.logoUrl} />}
      onPress={() => navigation.navigate('Organisation', { organisationId: organisation.id })}
    />
  );
}
