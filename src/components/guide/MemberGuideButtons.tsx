import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { strings } from '../../i18n/en';
import type { GuideProps } from '../../types/guideProps';
import { ActionButton } from '../common/ActionButton';

/** The other ways to see a guide's steps, which are for members only. */
export function MemberGuideButtons({ guide }: GuideProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ActionButton
      icon="list"
      label={strings.overview.allSteps}
      aria-label={strings.overview.allStepsLabel}
      onPress={() => navigation.navigate('AllSteps', { slug: guide.slug })}
    />
  );
}
