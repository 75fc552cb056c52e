import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { strings } from '../../i18n/en';
import { ActionButton } from '../common/ActionButton';

export function ReturnToStepButton(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ActionButton variant="primary" label={strings.step.returnToStep} onPress={navigation.goBack} />
  );
}
