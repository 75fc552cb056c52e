import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { strings } from '../../i18n/en';
import { ActionButton } from './ActionButton';

interface BackPillProps {
  isOnTint?: boolean;
  onPress?(): void;
}

export function BackPill({ isOnTint = false, onPress }: BackPillProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ActionButton
      variant={isOnTint ? 'surfacePill' : 'pill'}
      icon="chevron-back"
      label={strings.common.back}
      onPress={onPress ?? navigation.goBack}
    />
  );
}
