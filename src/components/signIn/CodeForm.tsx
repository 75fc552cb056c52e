import { type ReactNode, useState } from 'react';

import { useAccount } from '../../hooks/useAccount';
import { useCountdown } from '../../hooks/useCountdown';
import { useSession } from '../../hooks/useSession';
import { useSubmission } from '../../hooks/useSubmission';
import { strings } from '../../i18n/en';
import type { SignInAttempt } from '../../types/session';
import { formatUkMobile } from '../../utils/phoneNumber';
import { parseSignInCode } from '../../utils/signInCode';
import { ActionButton } from '../common/ActionButton';
import { ErrorMessage } from '../common/ErrorMessage';
import { NoticeBanner } from '../common/NoticeBanner';
import { ScaledText } from '../common/ScaledText';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScreenTitle } from '../common/ScreenTitle';
import { SurfacePanel } from '../common/SurfacePanel';
import { TextField } from '../common/TextField';
import { getSignInErrorMessage } from './signInErrors';

interface CodeFormProps {
  attempt: SignInAttempt;
  onSignedIn(): void;
}

export function CodeForm({ attempt, onSignedIn }: CodeFormProps): ReactNode {
  const copy = strings.signIn;
  const { requestCode, clearSignInAttempt } = useSession();
  const { signIn } = useAccount();
  const verification = useSubmission();
  const resend = useSubmission();
  const [codeInput, setCodeInput] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const [wasResent, setWasResent] = useState(false);
  const remainingSeconds = useCountdown(attempt.sentAt, attempt.resendAfterSeconds);
  const resendErrorMessage = getSignInErrorMessage(resend.failure);
  const phoneNumber = formatUkMobile(attempt.phoneE164);

  function submitCode(): void {
    const code = parseSignInCode(codeInput);
    setIsInvalid(code === null);
    if (code !== null) {
      void verification.runSubmission(() => signIn(attempt.phoneE164, code).then(onSignedIn));
    }
  }

  async function resendCode(): Promise<void> {
    await requestCode(attempt.phoneE164, attempt.intent);
    setCodeInput('');
    setWasResent(true);
    verification.clearFailure();
  }

  return (
    <ScreenLayout>
      <ScreenTitle title={copy.codeTitle} />
      <ScaledText>
        {attempt.isRateLimited ? copy.earlierCode(phoneNumber) : copy.codeIntroduction(phoneNumber)}
      </ScaledText>
      {attempt.isRateLimited && remainingSeconds > 0 && (
        <NoticeBanner
          isWarning
          isAnnounced
          icon="time-outline"
          title={copy.limitReached}
          text={copy.retryTime(new Date(attempt.sentAt + attempt.resendAfterSeconds * 1000))}
        />
      )}
      <TextField
        label={copy.codeLabel}
        value={codeInput}
        onChangeText={setCodeInput}
        onSubmitEditing={submitCode}
        errorMessage={isInvalid ? copy.invalidCode : getSignInErrorMessage(verification.failure)}
        autoComplete="one-time-code"
        inputMode="numeric"
      />
      <ActionButton
        variant="primary"
        label={copy.verify}
        isBusy={verification.isPending}
        onPress={submitCode}
      />
      <NoticeBanner icon="chatbubble-outline" text={copy.codeAssurance} />
      <SurfacePanel title={copy.noTextTitle}>
        <ScaledText>{wasResent ? copy.noTextAfterResend : copy.noText}</ScaledText>
        <ActionButton
          label={copy.resend}
          disabled={remainingSeconds > 0}
          isBusy={resend.isPending}
          onPress={() => resend.runSubmission(resendCode)}
        />
        {resendErrorMessage !== null && <ErrorMessage message={resendErrorMessage} />}
        {remainingSeconds > 0 && !attempt.isRateLimited && (
          <>
            {wasResent && (
              <NoticeBanner
                isAnnounced
                icon="checkmark-circle-outline"
                text={copy.resendRequested}
              />
            )}
            <ScaledText variant="detail" color="mutedText" isCentred>
              {copy.resendCountdown(remainingSeconds)}
            </ScaledText>
          </>
        )}
        <ActionButton label={copy.changeNumber} onPress={clearSignInAttempt} />
      </SurfacePanel>
    </ScreenLayout>
  );
}
