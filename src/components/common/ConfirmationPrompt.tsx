import type { ReactNode } from 'react';

import { ActionButton } from './ActionButton';
import { NoticeBanner } from './NoticeBanner';
import { RevealedView } from './RevealedView';

interface ConfirmationPromptProps {
  copy: { title: string; text: string; confirm: string; cancel: string };
  onConfirm(): void;
  onCancel(): void;
}

/** Replaces the button of an action that discards data. */
export function ConfirmationPrompt({
  copy,
  onConfirm,
  onCancel,
}: ConfirmationPromptProps): ReactNode {
  return (
    <RevealedView>
      <NoticeBanner isWarning isAnnounced icon="warning" title={copy.title} text={copy.text}>
        <ActionButton label={copy.cancel} onPress={onCancel} />
        <ActionButton variant="danger" label={copy.confirm} onPress={onConfirm} />
      </NoticeBanner>
    </RevealedView>
  );
}
