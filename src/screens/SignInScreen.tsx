import { type ReactNode, useEffect, useState } from 'react';

import { showConfirmation } from '../components/common/ConfirmationToast';
import { CodeForm } from '../components/signIn/CodeForm';
import { PhoneNumberForm } from '../components/signIn/PhoneNumberForm';
import { useRuntime } from '../hooks/useRuntime';
import { useSession } from '../hooks/useSession';
import { strings } from '../i18n/en';
import { saveGuide } from '../store/actions/memberGuides';
import { clearSignInAttempt } from '../store/actions/signIn';
import type { ScreenProps } from '../types/navigation';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const { intent } = route.params;
  const runtime = useRuntime();
  const { signInAttempt } = useSession();
  // Held here so that "Change number" returns to the number as it was typed.
  const [phoneInput, setPhoneInput] = useState('');

  useEffect(
    () => navigation.addListener('beforeRemove', () => clearSignInAttempt(runtime)),
    [navigation, runtime],
  );

  function completeIntent(): void {
    if (intent?.action === 'save') {
      saveGuide(runtime, intent.guide);
      showConfirmation(strings.overview.saved);
    }
    // The person may have pressed Back while the code was being checked.
    if (!navigation.isFocused()) {
      return;
    }
    if (intent?.action === 'start') {
      navigation.replace('Step', { slug: intent.guide.slug });
    } else {
      navigation.goBack();
    }
  }

  return signInAttempt ? (
    <CodeForm attempt={signInAttempt} onSignedIn={completeIntent} />
  ) : (
    <PhoneNumberForm intent={intent} phoneInput={phoneInput} onChangePhoneInput={setPhoneInput} />
  );
}
