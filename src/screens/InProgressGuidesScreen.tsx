import type { ReactNode } from 'react';

import { InProgressCard } from '../components/guide/MemberGuideCards';
import { MemberGuideList } from '../components/guide/MemberGuideList';
import { useMemberGuides } from '../hooks/useMemberGuides';
import { strings } from '../i18n/en';

export function InProgressGuidesScreen(): ReactNode {
  const { unfinishedRecords } = useMemberGuides();
  return (
    <MemberGuideList
      title={strings.home.inProgress}
      records={unfinishedRecords}
      CardComponent={InProgressCard}
    />
  );
}
