import type { ReactNode } from 'react';

import { ListLayout } from '../components/common/ScreenLayout';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { EmptyListLayout } from '../components/common/StatusLayout';
import { SavedGuideCard } from '../components/guide/MemberGuideCards';
import { useMemberGuideLists } from '../hooks/useMemberGuides';
import { strings } from '../i18n/en';

export function SavedGuidesScreen(): ReactNode {
  const { savedGuides } = useMemberGuideLists();
  if (savedGuides.length === 0) {
    return <EmptyListLayout />;
  }
  return (
    <ListLayout
      items={savedGuides}
      getKey={(record) => record.guideId}
      renderItem={(record) => <SavedGuideCard record={record} />}
    >
      <ScreenTitle title={strings.home.saved} isCompact />
    </ListLayout>
  );
}
