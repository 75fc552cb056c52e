import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { strings } from '../../i18n/en';
import { ActionButton } from '../common/ActionButton';

export function SignInButton(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ActionButton
      variant="primary"
      label={strings.settings.signIn}
      onPress={() => navigation.navigate('SignIn', { intent: null })}
    />
  );
}
