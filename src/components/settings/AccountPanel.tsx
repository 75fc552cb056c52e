import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSession } from '../../hooks/useSession';
import { useSubmission } from '../../hooks/useSubmission';
import { strings } from '../../i18n/en';
import { formatUkMobile } from '../../utils/phoneNumber';
import { ActionButton } from '../common/ActionButton';
import { showConfirmation } from '../common/ConfirmationToast';
import { ErrorMessage } from '../common/ErrorMessage';
import { IconText } from '../common/IconText';
import { NoticeBanner } from '../common/NoticeBanner';
import { ScaledText } from '../common/ScaledText';
import { getErrorStatus } from '../common/StatusView';
import { SurfacePanel } from '../common/SurfacePanel';
import { SignInButton } from '../signIn/SignInButton';
import { SignOutControl } from './SignOutControl';

function OtherDevicesControl(): ReactNode {
  const { otherSessionCount, signOutOtherDevices } = useSession();
  const { isPending, failure, runSubmission } = useSubmission();

  async function revokeOtherSessions(): Promise<void> {
    await signOutOtherDevices();
    showConfirmation(strings.settings.otherPhonesSignedOut);
  }

  if (otherSessionCount === 0) {
    return null;
  }
  return (
    <>
      <ScaledText>{strings.settings.otherPhones(otherSessionCount)}</ScaledText>
      <ActionButton
        label={strings.settings.signOutOtherPhones}
        isBusy={isPending}
        onPress={() => runSubmission(revokeOtherSessions)}
      />
      {failure && <ErrorMessage message={getErrorStatus(failure.code).message} />}
    </>
  );
}

export function AccountPanel(): ReactNode {
  const navigation = useAppNavigation();
  const { member, isDeletionUnconfirmed } = useSession();
  if (member === null) {
    return <SignInButton />;
  }
  return (
    <SurfacePanel title={strings.settings.account}>
      <IconText icon="phone-portrait-outline" text={formatUkMobile(member.phoneE164)} />
      {isDeletionUnconfirmed && (
        <NoticeBanner isWarning icon="warning" text={strings.deleteAccount.unconfirmed} />
      )}
      <OtherDevicesControl />
      <SignOutControl />
      <ActionButton
        variant="danger"
        label={strings.deleteAccount.title}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SurfacePanel>
  );
}
