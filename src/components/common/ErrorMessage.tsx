import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IconText } from './IconText';

interface ErrorMessageProps {
  message: string;
}

export function ErrorMessage({ message }: ErrorMessageProps): ReactNode {
  useAnnouncement(message);
  return <IconText icon="alert-circle" color="danger" weight="bold" text={message} />;
}
