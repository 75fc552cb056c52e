import type { ReactNode } from 'react';

import { useSession } from '../../hooks/useSession';
import { strings } from '../../i18n/en';
import { ActionButton } from '../common/ActionButton';
import { NoticeBanner } from '../common/NoticeBanner';
import { SignInButton } from '../signIn/SignInButton';

export function SessionEndNotice(): ReactNode {
  const { endReason, dismissEndReason } = useSession();
  if (endReason === null) {
    return null;
  }
  return (
    <NoticeBanner
      icon="information-circle-outline"
      text={strings.home.sessionEnded[endReason]}
      isAnnounced
    >
      {endReason === 'revoked' && <SignInButton />}
      <ActionButton label={strings.common.dismiss} onPress={dismissEndReason} />
    </NoticeBanner>
  );
}
