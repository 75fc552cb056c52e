import type { ReactNode } from 'react';

import { strings } from '../../i18n/en';
import { ActionButton, type ActionButtonProps } from './ActionButton';

export function RetryButton({
  variant = 'primary',
  onPress,
}: Pick<ActionButtonProps, 'variant' | 'onPress'>): ReactNode {
  return (
    <ActionButton variant={variant} icon="refresh" label={strings.common.retry} onPress={onPress} />
  );
}
