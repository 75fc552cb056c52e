import type { ReactNode } from 'react';

import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { EmptyListLayout } from '../components/common/StatusLayout';
import { RemovableInProgressCard } from '../components/guide/MemberGuideCards';
import { useMemberGuideLists } from '../hooks/useMemberGuides';
import { strings } from '../i18n/en';

export function InProgressGuidesScreen(): ReactNode {
  const { unfinishedRecords } = useMemberGuideLists();
  if (unfinishedRecords.length === 0) {
    return <EmptyListLayout />;
  }
  return (
    <ScreenLayout>
      <ScreenTitle title={strings.home.inProgress} isCompact />
      {unfinishedRecords.map((record) => (
        <RemovableInProgressCard key={record.guideId} record={record} />
      ))}
    </ScreenLayout>
  );
}
