import type { ReactNode } from 'react';

import { OrganisationList } from '../components/catalogue/OrganisationList';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { useCatalogue } from '../hooks/useCatalogue';
import { strings } from '../i18n/en';

export function AllOrganisationsScreen(): ReactNode {
  const { organisationEntries } = useCatalogue();
  const header = <ScreenTitle title={strings.home.organisations} />;
  return <OrganisationList header={header} entries={organisationEntries} />;
}
