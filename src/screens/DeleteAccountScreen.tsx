import { type ReactNode, useState } from 'react';

import { ActionButton } from '../components/common/ActionButton';
import { IconText } from '../components/common/IconText';
import { ScaledText } from '../components/common/ScaledText';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { getErrorStatus } from '../components/common/StatusView';
import { SurfacePanel } from '../components/common/SurfacePanel';
import { TextField } from '../components/common/TextField';
import { useAccount } from '../hooks/useAccount';
import { useSession } from '../hooks/useSession';
import { useSubmission } from '../hooks/useSubmission';
import { strings } from '../i18n/en';
import type { ScreenProps } from '../types/navigation';
import { removeBlankCharacters } from '../utils/text';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const copy = strings.deleteAccount;
  const { isDeletionUnconfirmed } = useSession();
  const { deleteMember } = useAccount();
  const { isPending, failure, runSubmission } = useSubmission();
  const [confirmation, setConfirmation] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const outcome = isDeletionUnconfirmed ? copy.unconfirmed : copy.notDeleted;
  const failureMessage = failure && `${getErrorStatus(failure.code).message} ${outcome}`;

  function submitDeletion(): void {
    const isConfirmed = removeBlankCharacters(confirmation).toUpperCase() === copy.confirmationWord;
    setIsInvalid(!isConfirmed);
    if (isConfirmed) {
      void runSubmission(deleteMember);
    }
  }

  return (
    <ScreenLayout>
      <ScreenTitle title={copy.title} />
      <ScaledText>{copy.introduction}</ScaledText>
      <SurfacePanel title={copy.dataHeading}>
        {copy.dataItems.map((item) => (
          <IconText key={item} icon="trash-outline" text={item} />
        ))}
      </SurfacePanel>
      <TextField
        label={copy.confirmationLabel}
        value={confirmation}
        onChangeText={setConfirmation}
        errorMessage={isInvalid ? copy.confirmationError : failureMessage}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ActionButton
        variant="danger"
        label={copy.title}
        isBusy={isPending}
        onPress={submitDeletion}
      />
      <ActionButton
        variant="primary"
        label={copy.cancel}
        disabled={isPending}
        onPress={navigation.goBack}
      />
    </ScreenLayout>
  );
}
