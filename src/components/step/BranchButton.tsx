import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useMemberGuideActions } from '../../hooks/useMemberGuides';
import type { GuideStep } from '../../types/guideProps';
import { ActionButton } from '../common/ActionButton';

export function BranchButton({ guide, step }: GuideStep): ReactNode {
  const navigation = useAppNavigation();
  const { moveToStep, markBranched } = useMemberGuideActions();
  const { branch } = step;
  const targetStepIndex = branch?.stepIndex;
  const targetGuide = useCatalogue().guideEntriesById.get(branch?.guideId ?? '')?.guide;

  function followBranch(): void {
    if (targetStepIndex) {
      markBranched(step.id);
      moveToStep(guide, targetStepIndex);
    } else if (targetGuide) {
      // The overview rather than step 1, because it has that guide's warning and prerequisites.
      navigation.push('GuideOverview', { slug: targetGuide.slug });
    }
  }

  if (branch === null || !(targetStepIndex || targetGuide)) {
    return null;
  }
  return <ActionButton icon="git-branch-outline" label={branch.label} onPress={followBranch} />;
}
