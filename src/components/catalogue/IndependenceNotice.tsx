import type { ReactNode } from 'react';

import type { Organisation } from '../../types/api';
import { splitFirstSentence } from '../../utils/text';
import { NoticeBanner } from '../common/NoticeBanner';

interface IndependenceNoticeProps {
  organisation: Organisation;
}

export function IndependenceNotice({ organisation }: IndependenceNoticeProps): ReactNode {
  const { firstSentence, remainder } = splitFirstSentence(organisation.independenceNote);
  return <NoticeBanner icon="shield-checkmark-outline" title={firstSentence} text={remainder} />;
}
