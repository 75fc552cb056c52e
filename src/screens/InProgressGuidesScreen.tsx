import type { ReactNode } from 'react';

import { RemovableInProgressCard } from '../components/guide/MemberGuideCards';
import { MemberGuideList } from '../components/guide/MemberGuideList';
import { useMemberGuideLists } from '../hooks/useMemberGuides';
import { strings } from '../i18n/en';

export function InProgressGuidesScreen(): ReactNode {
  const { unfinishedRecords } = useMemberGuideLists();
  return (
    <MemberGuideList
      title={strings.home.inProgress}
      records={unfinishedRecords}
      CardComponent={RemovableInProgressCard}
    />
  );
}
