import { type ReactNode, useState } from 'react';

import { useGuideRestart } from '../../hooks/useGuideRestart';
import { useMemberGuideActions } from '../../hooks/useMemberGuides';
import { strings } from '../../i18n/en';
import type { GuideSummary } from '../../types/api';
import { ActionButton } from '../common/ActionButton';
import { ConfirmationPrompt } from '../common/ConfirmationPrompt';

interface ProgressControlsProps {
  guide: GuideSummary;
}

/** Restarts or removes the progress in `guide`, after confirmation. */
export function ProgressControls({ guide }: ProgressControlsProps): ReactNode {
  const restartGuide = useGuideRestart(guide);
  const { removeProgress } = useMemberGuideActions();
  const [pendingAction, setPendingAction] = useState<'restart' | 'remove' | null>(null);

  function confirmAction(): void {
    setPendingAction(null);
    if (pendingAction === 'restart') {
      restartGuide();
    } else {
      removeProgress(guide.id);
    }
  }

  if (pendingAction !== null) {
    return (
      <ConfirmationPrompt
        copy={strings.overview.progressPrompts[pendingAction]}
        onConfirm={confirmAction}
        onCancel={() => setPendingAction(null)}
      />
    );
  }
  return (
    <>
      <ActionButton
        icon="refresh"
        label={strings.overview.restart}
        onPress={() => setPendingAction('restart')}
      />
      <ActionButton
        icon="trash-outline"
        label={strings.overview.removeProgress}
        onPress={() => setPendingAction('remove')}
      />
    </>
  );
}
