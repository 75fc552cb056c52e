import { type ReactNode, useState } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useSubmission } from '../../hooks/useSubmission';
import { strings } from '../../i18n/en';
import { signOut } from '../../store/actions/endSession';
import { ActionButton } from '../common/ActionButton';
import { NoticeBanner } from '../common/NoticeBanner';

/** Sends pending changes first, and asks before discarding any that remain. */
export function SignOutControl(): ReactNode {
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const { isPending, runSubmission } = useSubmission();
  const [isConfirming, setIsConfirming] = useState(false);

  function hasPendingChanges(): boolean {
    return runtime.stores.pendingChanges.getState().changes.length > 0;
  }

  async function syncAndSignOut(): Promise<void> {
    if (hasPendingChanges()) {
      await runtime.tasks.syncAccount();
    }
    if (hasPendingChanges()) {
      setIsConfirming(true);
    } else if (navigation.isFocused()) {
      await signOut(runtime);
    }
  }

  if (!isConfirming) {
    return (
      <ActionButton
        label={strings.settings.signOut}
        isBusy={isPending}
        onPress={() => runSubmission(syncAndSignOut)}
      />
    );
  }
  const { unsentChangesTitle, unsentChanges, cancelSignOut, confirmSignOut } = strings.settings;
  return (
    <NoticeBanner
      isWarning
      isAnnounced
      icon="warning"
      title={unsentChangesTitle}
      text={unsentChanges}
    >
      <ActionButton label={cancelSignOut} onPress={() => setIsConfirming(false)} />
      <ActionButton variant="danger" label={confirmSignOut} onPress={() => signOut(runtime)} />
    </NoticeBanner>
  );
}
