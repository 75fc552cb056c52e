import { type ReactNode, useEffect, useState } from 'react';

import { showConfirmation } from '../components/common/ConfirmationToast';
import { CodeForm } from '../components/signIn/CodeForm';
import { PhoneNumberForm } from '../components/signIn/PhoneNumberForm';
import { useGuideEntry } from '../hooks/useGuide';
import { useMemberGuideActions } from '../hooks/useMemberGuides';
import { useSession } from '../hooks/useSession';
import { strings } from '../i18n/en';
import type { ScreenProps } from '../types/navigation';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const { intent } = route.params;
  const { signInAttempt, clearSignInAttempt } = useSession();
  const { saveGuide } = useMemberGuideActions();
  const guideEntry = useGuideEntry(intent?.slug ?? '');
  // Held here so that "Change number" returns to the number as it was typed.
  const [phoneInput, setPhoneInput] = useState('');

  useEffect(
    () => navigation.addListener('beforeRemove', clearSignInAttempt),
    [navigation, clearSignInAttempt],
  );

  function completeIntent(): void {
    if (intent?.action === 'save' && guideEntry) {
      saveGuide(guideEntry);
      showConfirmation(strings.overview.saved);
    }
    // Back may have been pressed during the verification request.
    if (!navigation.isFocused()) {
      return;
    }
    if (intent?.action === 'start') {
      navigation.replace('Step', { slug: intent.slug });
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
