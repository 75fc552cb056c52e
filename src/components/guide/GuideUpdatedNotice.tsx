import type { ReactNode } from 'react';

import { strings } from '../../i18n/en';
import { NoticeBanner } from '../common/NoticeBanner';

export function GuideUpdatedNotice(): ReactNode {
  const { updated, updatedHint } = strings.overview;
  return <NoticeBanner icon="sparkles-outline" title={updated} text={updatedHint} />;
}
