import { type ReactNode, useState } from 'react';

import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSession } from '../../hooks/useSession';
import { useSubmission } from '../../hooks/useSubmission';
import { strings } from '../../i18n/en';
import { ActionButton } from '../common/ActionButton';
import { ConfirmationPrompt } from '../common/ConfirmationPrompt';

/** Sends pending changes first, and asks before discarding any that remain. */
export function SignOutControl(): ReactNode {
  const navigation = useAppNavigation();
  const { signOut } = useSession();
  const { sendPendingChanges } = useAccount();
  const { isPending, runSubmission } = useSubmission();
  const [isConfirming, setIsConfirming] = useState(false);

  async function syncAndSignOut(): Promise<void> {
    if (!(await sendPendingChanges())) {
      setIsConfirming(true);
    } else if (navigation.isFocused()) {
      signOut();
    }
  }

  return isConfirming ? (
    <ConfirmationPrompt
      copy={strings.settings.signOutPrompt}
      onConfirm={signOut}
      onCancel={() => setIsConfirming(false)}
    />
  ) : (
    <ActionButton
      label={strings.settings.signOut}
      isBusy={isPending}
      onPress={() => runSubmission(syncAndSignOut)}
    />
  );
}
