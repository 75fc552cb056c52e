import type { ReactNode } from 'react';

import { useAnchoredPress } from '../../hooks/useScrollControls';
import type { Speech } from '../../hooks/useSpeech';
import { strings } from '../../i18n/en';
import { ActionButton, type ActionButtonProps } from '../common/ActionButton';

interface SpeechButtonProps extends Pick<
  ActionButtonProps,
  'iconPosition' | 'isLabelSplit' | 'disabled'
> {
  speech: Speech;
  startLabel?: string;
}

export function SpeechButton({ speech, startLabel, ...buttonProps }: SpeechButtonProps): ReactNode {
  const { isSpeaking, toggleSpeech } = speech;
  const pressProps = useAnchoredPress(toggleSpeech);
  return (
    <ActionButton
      variant={isSpeaking ? 'selected' : 'secondary'}
      icon={isSpeaking ? 'stop' : 'volume-high-outline'}
      label={isSpeaking ? strings.speech.stop : (startLabel ?? strings.speech.start)}
      {...pressProps}
      {...buttonProps}
    />
  );
}
