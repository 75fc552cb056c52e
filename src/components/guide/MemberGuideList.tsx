import type { ComponentType, ReactNode } from 'react';

import { ListLayout } from '../common/ScreenLayout';
import { ScreenTitle } from '../common/ScreenTitle';
import { EmptyListLayout } from '../common/StatusLayout';
import type { MemberGuideCardProps } from './MemberGuideCards';

interface MemberGuideListProps<GuideRecord> {
  title: string;
  records: GuideRecord[];
  CardComponent: ComponentType<MemberGuideCardProps<GuideRecord>>;
}

export function MemberGuideList<GuideRecord extends { guideId: string }>({
  title,
  records,
  CardComponent,
}: MemberGuideListProps<GuideRecord>): ReactNode {
  if (records.length === 0) {
    return <EmptyListLayout />;
  }
  return (
    <ListLayout
      items={records}
      getKey={(record) => record.guideId}
      renderItem={(record) => <CardComponent record={record} />}
    >
      <ScreenTitle title={title} isCompact />
    </ListLayout>
  );
}
