import { type ReactNode, useState } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMemberGuideActions } from '../../hooks/useMemberGuides';
import { strings } from '../../i18n/en';
import { ActionButton } from '../common/ActionButton';
import { AdaptiveRow } from '../common/AdaptiveRow';
import { IconText } from '../common/IconText';
import { SurfacePanel } from '../common/SurfacePanel';

const ANSWERS = [
  { helpful: true, label: strings.done.yes, icon: 'thumbs-up-outline' },
  { helpful: false, label: strings.done.no, icon: 'thumbs-down-outline' },
] as const;

interface FeedbackPanelProps {
  guideId: string;
}

export function FeedbackPanel({ guideId }: FeedbackPanelProps): ReactNode {
  const { sendFeedback } = useMemberGuideActions();
  const [answer, setAnswer] = useState<boolean | null>(null);
  useAnnouncement(answer === null ? null : strings.done.feedbackSent);

  function submitFeedback(helpful: boolean): void {
    setAnswer(helpful);
    sendFeedback(guideId, helpful);
  }

  return (
    <SurfacePanel title={strings.done.feedbackPrompt}>
      <AdaptiveRow>
        {ANSWERS.map(({ helpful, label, icon }) => (
          <ActionButton
            key={label}
            variant={answer === helpful ? 'selected' : 'secondary'}
            accessibilityState={{ selected: answer === helpful }}
            icon={answer === helpful ? 'checkmark' : icon}
            label={label}
            onPress={() => submitFeedback(helpful)}
          />
        ))}
      </AdaptiveRow>
      {answer !== null && (
        <IconText icon="checkmark-circle" color="success" text={strings.done.feedbackSent} />
      )}
    </SurfacePanel>
  );
}
