import type { ReactNode } from 'react';

import { useGuideShare } from '../../hooks/useGuideShare';
import { strings } from '../../i18n/en';
import type { GuideStep } from '../../types/guideProps';
import { NavigationCard } from '../common/NavigationCard';
import { ScaledIcon } from '../common/ScaledIcon';

export function HelpRequestCard({ guide, step }: GuideStep): ReactNode {
  const shareGuide = useGuideShare(guide.slug);
  const { title, detail, message } = strings.help.askSomeone;
  return (
    <NavigationCard
      title={title}
      details={[detail]}
      image={<ScaledIcon name="people-outline" />}
      onPress={() => shareGuide(message(step.index, guide.title, guide.organisation.name))}
    />
  );
}
