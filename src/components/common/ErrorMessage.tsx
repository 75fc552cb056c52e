import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IconText } from './IconText';
import { RevealedView } from './RevealedView';
import { ScaledText } from './ScaledText';

interface ErrorMessageProps {
  message: string;
  detail?: string | null;
}

export function ErrorMessage({ message, detail = null }: ErrorMessageProps): ReactNode {
  useAnnouncement(detail === null ? message : `${message}. ${detail}`, true);
  return (
    <RevealedView>
      <IconText icon="alert-circle" color="danger" weight="bold" text={message} />
      {detail !== null && <ScaledText color="danger">{detail}</ScaledText>}
    </RevealedView>
  );
}
