import type { ReactNode } from 'react';

import { useSpeech } from '../../hooks/useSpeech';
import { SpeechButton } from './SpeechButton';
import { SpeechStatus } from './SpeechStatus';

interface SheetSpeechControlProps {
  /** The button is disabled while this is empty. */
  text: string;
}

/** The status is above the button, because a sheet grows upwards. */
export function SheetSpeechControl({ text }: SheetSpeechControlProps): ReactNode {
  const speech = useSpeech(text);
  return (
    <>
      <SpeechStatus speech={speech} />
      <SpeechButton speech={speech} disabled={text === ''} />
    </>
  );
}
