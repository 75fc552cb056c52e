import type { ReactNode } from 'react';

import { OrganisationList } from '../components/catalogue/OrganisationList';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { useCatalogue } from '../hooks/useCatalogue';
import { strings } from '../i18n/en';

export function AllOrganisationsScreen(): ReactNode {
  const { organisationEntries } = useCatalogue();
  return (
    <OrganisationList entries={organisationEntries}>
      <ScreenTitle title={strings.home.organisations} />
    </OrganisationList>
  );
}
