import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useMemberGuideLists } from '../../hooks/useMemberGuides';
import { strings } from '../../i18n/en';
import { sortOrganisationsForPlatform } from '../../utils/catalogueIndex';
import { OrganisationCard } from '../catalogue/OrganisationCard';
import { TopicGrid } from '../catalogue/TopicGrid';
import { InProgressCard, SavedGuideCard } from '../guide/MemberGuideCards';
import { HomeSection } from './HomeSection';

const MAX_GUIDE_COUNT = 3;
const MAX_ORGANISATION_COUNT = 8;

export function HomeSections(): ReactNode {
  const navigation = useAppNavigation();
  const { organisationEntries } = useCatalogue();
  const { unfinishedRecords, savedGuides } = useMemberGuideLists();
  const entriesByGuideCount = [...organisationEntries].sort(
    (first, second) => second.guides.length - first.guides.length,
  );

  return (
    <>
      <HomeSection
        title={strings.home.inProgress}
        items={unfinishedRecords}
        maxItemCount={MAX_GUIDE_COUNT}
        renderItem={(record) => <InProgressCard key={record.guideId} record={record} />}
        getShowAllLabel={strings.home.showAllInProgress}
        onShowAll={() => navigation.navigate('InProgressGuides')}
      />
      <HomeSection
        title={strings.home.saved}
        items={savedGuides}
        maxItemCount={MAX_GUIDE_COUNT}
        renderItem={(record) => <SavedGuideCard key={record.guideId} record={record} />}
        getShowAllLabel={strings.home.showAllSaved}
        onShowAll={() => navigation.navigate('SavedGuides')}
      />
      <TopicGrid />
      <HomeSection
        title={strings.home.organisations}
        items={sortOrganisationsForPlatform(entriesByGuideCount, Platform.OS)}
        maxItemCount={MAX_ORGANISATION_COUNT}
        renderItem={(entry) => <OrganisationCard key={entry.organisation.id} {...entry} />}
        getShowAllLabel={strings.home.showAllOrganisations}
        onShowAll={() => navigation.navigate('AllOrganisations')}
      />
    </>
  );
}
