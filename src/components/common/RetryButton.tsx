import type { ReactNode } from 'react';

import { strings } from '../../i18n/en';
import { ActionButton } from './ActionButton';

interface RetryButtonProps {
  onPress(): void;
}

export function RetryButton({ onPress }: RetryButtonProps): ReactNode {
  return (
    <ActionButton variant="primary" icon="refresh" label={strings.common.retry} onPress={onPress} />
  );
}
