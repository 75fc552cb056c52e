import type { ReactNode } from 'react';

import { SavedGuideCard } from '../components/guide/MemberGuideCards';
import { MemberGuideList } from '../components/guide/MemberGuideList';
import { useMemberGuideLists } from '../hooks/useMemberGuides';
import { strings } from '../i18n/en';

export function SavedGuidesScreen(): ReactNode {
  const { savedGuides } = useMemberGuideLists();
  return (
    <MemberGuideList
      title={strings.home.saved}
      records={savedGuides}
      CardComponent={SavedGuideCard}
    />
  );
}
