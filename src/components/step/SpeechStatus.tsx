import type { ReactNode } from 'react';

import type { Speech } from '../../hooks/useSpeech';
import { strings } from '../../i18n/en';
import { ErrorMessage } from '../common/ErrorMessage';
import { ScaledText } from '../common/ScaledText';

interface SpeechStatusProps {
  speech: Speech;
}

/** The hint shows during all speech, because the app cannot tell that a phone is muted. */
export function SpeechStatus({ speech }: SpeechStatusProps): ReactNode {
  if (speech.hasFailed) {
    return <ErrorMessage message={strings.speech.failed} />;
  }
  return (
    speech.isSpeaking && (
      <ScaledText variant="detail" color="mutedText">
        {strings.speech.volumeHint}
      </ScaledText>
    )
  );
}
