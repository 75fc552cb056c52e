import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { strings } from '../../i18n/en';
import { ActionButton } from '../common/ActionButton';
import { NoticeBanner } from '../common/NoticeBanner';

interface GuideChangeNoticeProps {
  slug: string;
  change: 'updated' | 'withdrawn';
}

export function GuideChangeNotice({ slug, change }: GuideChangeNoticeProps): ReactNode {
  const navigation = useAppNavigation();
  const { title, text } = strings.step.guideChanges[change];
  return (
    <NoticeBanner isWarning isAnnounced icon="alert-circle" title={title} text={text}>
      {change === 'updated' && (
        <ActionButton
          label={strings.step.openNewVersion}
          onPress={() => navigation.replace('Step', { slug })}
        />
      )}
    </NoticeBanner>
  );
}
