import { type ReactNode, useState } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMemberGuideActions } from '../../hooks/useMemberGuides';
import { strings } from '../../i18n/en';
import type { GuideProps } from '../../types/guideProps';
import { ActionButton } from '../common/ActionButton';
import { AdaptiveRow } from '../common/AdaptiveRow';
import { IconText } from '../common/IconText';
import { RevealedView } from '../common/RevealedView';
import { SurfacePanel } from '../common/SurfacePanel';
import { HelpPanel } from './HelpPanel';

const ANSWERS = [
  { helpful: true, label: strings.done.yes, icon: 'thumbs-up-outline' },
  { helpful: false, label: strings.done.no, icon: 'thumbs-down-outline' },
] as const;

export function FeedbackPanel({ guide }: GuideProps): ReactNode {
  const { sendFeedback } = useMemberGuideActions();
  const [answer, setAnswer] = useState<boolean | null>(null);
  useAnnouncement(answer === null ? null : strings.done.feedbackSent);

  function submitFeedback(helpful: boolean): void {
    setAnswer(helpful);
    sendFeedback(guide.id, helpful);
  }

  return (
    <>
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
      </SurfacePanel>
      {answer !== null && (
        <RevealedView key={String(answer)}>
          <IconText icon="checkmark-circle" color="success" text={strings.done.feedbackSent} />
          {!answer && <HelpPanel guide={guide} />}
        </RevealedView>
      )}
    </>
  );
}
