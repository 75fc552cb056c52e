import type { ReactNode } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { useSubmission } from '../../hooks/useSubmission';
import { strings } from '../../i18n/en';
import { requestCode } from '../../store/actions/signIn';
import type { SignInIntent } from '../../types/navigation';
import { ActionButton } from '../common/ActionButton';
import { NoticeBanner } from '../common/NoticeBanner';
import { ScaledText } from '../common/ScaledText';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScreenTitle } from '../common/ScreenTitle';
import { TextField } from '../common/TextField';
import { getSignInErrorMessage } from './signInErrors';

interface PhoneNumberFormProps {
  intent: SignInIntent | null;
  phoneInput: string;
  onChangePhoneInput(text: string): void;
}

export function PhoneNumberForm({
  intent,
  phoneInput,
  onChangePhoneInput,
}: PhoneNumberFormProps): ReactNode {
  const runtime = useRuntime();
  const { isPending, errorCode, runSubmission } = useSubmission();

  function submitNumber(): void {
    void runSubmission(() => requestCode(runtime, phoneInput, intent));
  }

  return (
    <ScreenLayout>
      <ScreenTitle title={strings.signIn.phoneTitle} />
      <ScaledText>{strings.signIn.phoneIntroduction[intent?.action ?? 'none']}</ScaledText>
      <TextField
        label={strings.signIn.phoneLabel}
        value={phoneInput}
        onChangeText={onChangePhoneInput}
        onSubmitEditing={submitNumber}
        errorMessage={getSignInErrorMessage(errorCode)}
        autoComplete="tel"
        inputMode="tel"
      />
      <ActionButton
        variant="primary"
        label={strings.signIn.sendCode}
        isBusy={isPending}
        onPress={submitNumber}
      />
      <NoticeBanner icon="lock-closed-outline" text={strings.signIn.phoneAssurance} />
    </ScreenLayout>
  );
}
