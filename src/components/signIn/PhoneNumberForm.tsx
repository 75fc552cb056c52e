import { type ReactNode, useState } from 'react';

import { useSession } from '../../hooks/useSession';
import { useSubmission } from '../../hooks/useSubmission';
import { strings } from '../../i18n/en';
import type { SignInIntent } from '../../types/session';
import { describePhoneNumberError, parseUkMobile } from '../../utils/phoneNumber';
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
  const { requestCode } = useSession();
  const { isPending, failure, runSubmission } = useSubmission();
  const [invalidInput, setInvalidInput] = useState<string | null>(null);

  function submitNumber(): void {
    const phoneE164 = parseUkMobile(phoneInput);
    setInvalidInput(phoneE164 === null ? phoneInput : null);
    if (phoneE164 !== null) {
      void runSubmission(() => requestCode(phoneE164, intent));
    }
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
        errorMessage={
          invalidInput === null ? getSignInErrorMessage(failure) : strings.signIn.invalidNumber
        }
        errorDetail={invalidInput === null ? null : describePhoneNumberError(invalidInput)}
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
