import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGuideRestart } from '../../hooks/useGuideRestart';
import { useProgress } from '../../hooks/useMemberGuides';
import { useSession } from '../../hooks/useSession';
import { strings } from '../../i18n/en';
import type { GuideSummary } from '../../types/api';
import { getResumeStepIndex } from '../../utils/progress';
import { ActionButton } from '../common/ActionButton';

interface StartButtonProps {
  guide: GuideSummary;
  disabled: boolean;
}

export function StartButton({ guide, disabled }: StartButtonProps): ReactNode {
  const navigation = useAppNavigation();
  const { member } = useSession();
  const restartGuide = useGuideRestart(guide);
  const progress = useProgress(guide.id);
  const labels = {
    none: strings.overview.start,
    in_progress: strings.overview.resume(getResumeStepIndex(guide, progress)),
    finished: strings.overview.restart,
  };

  function startGuide(): void {
    if (member === null) {
      navigation.navigate('SignIn', { intent: { action: 'start', slug: guide.slug } });
    } else if (progress?.state === 'finished') {
      restartGuide();
    } else {
      navigation.navigate('Step', { slug: guide.slug });
    }
  }

  return (
    <ActionButton
      variant="primary"
      icon="arrow-forward"
      iconPosition="end"
      label={labels[progress?.state ?? 'none']}
      disabled={disabled}
      onPress={startGuide}
    />
  );
}
