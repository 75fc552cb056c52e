import { type ReactNode, useState } from 'react';

import { ActionButton } from '../components/common/ActionButton';
import { IconText } from '../components/common/IconText';
import { ScaledText } from '../components/common/ScaledText';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { getErrorStatus } from '../components/common/StatusView';
import { SurfacePanel } from '../components/common/SurfacePanel';
import { TextField } from '../components/common/TextField';
import { useRuntime } from '../hooks/useRuntime';
import { useSession } from '../hooks/useSession';
import { useSubmission } from '../hooks/useSubmission';
import { strings } from '../i18n/en';
import type { ErrorCode } from '../services/http.client';
import { deleteMember } from '../store/actions/endSession';
import type { ScreenProps } from '../types/navigation';

function getErrorMessage(errorCode: ErrorCode, isDeletionUnconfirmed: boolean): string {
  const { confirmationError, unconfirmed, notDeleted } = strings.deleteAccount;
  if (errorCode === 'validation_error') {
    return confirmationError;
  }
  return `${getErrorStatus(errorCode).message} ${isDeletionUnconfirmed ? unconfirmed : notDeleted}`;
}

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const runtime = useRuntime();
  const { isDeletionUnconfirmed } = useSession();
  const [confirmation, setConfirmation] = useState('');
  const { isPending, errorCode, runSubmission } = useSubmission();

  return (
    <ScreenLayout>
      <ScreenTitle title={strings.deleteAccount.title} />
      <ScaledText>{strings.deleteAccount.introduction}</ScaledText>
      <SurfacePanel title={strings.deleteAccount.dataHeading}>
        {strings.deleteAccount.dataItems.map((item) => (
          <IconText key={item} icon="trash-outline" text={item} />
        ))}
      </SurfacePanel>
      <TextField
        label={strings.deleteAccount.confirmationLabel}
        value={confirmation}
        onChangeText={setConfirmation}
        errorMessage={errorCode && getErrorMessage(errorCode, isDeletionUnconfirmed)}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ActionButton
        variant="danger"
        label={strings.deleteAccount.title}
        isBusy={isPending}
        onPress={() => runSubmission(() => deleteMember(runtime, confirmation))}
      />
      <ActionButton
        variant="primary"
        label={strings.deleteAccount.cancel}
        disabled={isPending}
        onPress={navigation.goBack}
      />
    </ScreenLayout>
  );
}
