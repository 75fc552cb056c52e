import type { ReactNode } from 'react';

import { strings } from '../../i18n/en';
import type { UrgentAdviceKind } from '../../utils/search/urgentAdvice';
import { CallButton } from '../common/CallButton';
import { NoticeBanner } from '../common/NoticeBanner';

interface UrgentAdviceProps {
  kind: UrgentAdviceKind;
}

export function UrgentAdvice({ kind }: UrgentAdviceProps): ReactNode {
  const { title, body, phoneNumber } = strings.urgentAdvice[kind];
  return (
    <NoticeBanner isWarning isAnnounced icon="warning" title={title} text={body}>
      <CallButton variant="primary" phoneNumber={phoneNumber} />
    </NoticeBanner>
  );
}
