import { type ReactNode, useState } from 'react';

import { useCountdown } from '../../hooks/useCountdown';
import { useRuntime } from '../../hooks/useRuntime';
import { useSubmission } from '../../hooks/useSubmission';
import { strings } from '../../i18n/en';
import { clearSignInAttempt, requestCode, signIn } from '../../store/actions/signIn';
import type { SignInAttempt } from '../../store/session.store';
import { formatUkMobile } from '../../utils/phoneNumber';
import { ActionButton } from '../common/ActionButton';
import { showConfirmation } from '../common/ConfirmationToast';
import { ErrorMessage } from '../common/ErrorMessage';
import { NoticeBanner } from '../common/NoticeBanner';
import { ScaledText } from '../common/ScaledText';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScreenTitle } from '../common/ScreenTitle';
import { TextField } from '../common/TextField';
import { getSignInErrorMessage } from './signInErrors';

interface CodeFormProps {
  attempt: SignInAttempt;
  onSignedIn(): void;
}

export function CodeForm({ attempt, onSignedIn }: CodeFormProps): ReactNode {
  const runtime = useRuntime();
  const [codeInput, setCodeInput] = useState('');
  const verification = useSubmission();
  const resend = useSubmission();
  const remainingSeconds = useCountdown(attempt.sentAt, attempt.resendAfterSeconds);
  const resendErrorMessage = getSignInErrorMessage(resend.errorCode);

  function submitCode(): void {
    void verification.runSubmission(async () => {
      await signIn(runtime, attempt.phoneE164, codeInput);
      onSignedIn();
    });
  }

  function resendCode(): void {
    void resend.runSubmission(async () => {
      await requestCode(runtime, attempt.phoneE164, attempt.intent);
      setCodeInput('');
      verification.clearError();
      showConfirmation(strings.signIn.resent);
    });
  }

  return (
    <ScreenLayout>
      <ScreenTitle title={strings.signIn.codeTitle} />
      <ScaledText>{strings.signIn.codeIntroduction(formatUkMobile(attempt.phoneE164))}</ScaledText>
      <TextField
        label={strings.signIn.codeLabel}
        value={codeInput}
        onChangeText={setCodeInput}
        onSubmitEditing={submitCode}
        errorMessage={getSignInErrorMessage(verification.errorCode)}
        autoComplete="one-time-code"
        inputMode="numeric"
      />
      <ActionButton
        variant="primary"
        label={strings.signIn.verify}
        isBusy={verification.isPending}
        onPress={submitCode}
      />
      <NoticeBanner icon="chatbubble-outline" text={strings.signIn.codeAssurance} />
      <ActionButton
        label={strings.signIn.changeNumber}
        onPress={() => clearSignInAttempt(runtime)}
      />
      <ActionButton
        label={strings.signIn.resend}
        disabled={remainingSeconds > 0}
        isBusy={resend.isPending}
        onPress={resendCode}
      />
      {resendErrorMessage !== null && <ErrorMessage message={resendErrorMessage} />}
      {remainingSeconds > 0 && (
        <ScaledText variant="caption" color="mutedText" isCentred>
          {strings.signIn.resendCountdown(remainingSeconds)}
        </ScaledText>
      )}
    </ScreenLayout>
  );
}
