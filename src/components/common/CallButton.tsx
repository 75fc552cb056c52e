import type { ReactNode } from 'react';

import { useExternalUrl } from '../../hooks/useExternalUrl';
import { strings } from '../../i18n/en';
import { removeBlankCharacters } from '../../utils/text';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { ErrorMessage } from './ErrorMessage';

interface CallButtonProps extends Pick<ActionButtonProps, 'variant'> {
  phoneNumber: string;
}

export function CallButton({ phoneNumber, variant }: CallButtonProps): ReactNode {
  const { hasFailed, openUrl } = useExternalUrl(`tel:${removeBlankCharacters(phoneNumber)}`);
  return (
    <>
      <ActionButton
        variant={variant}
        icon="call-outline"
        label={strings.common.call(phoneNumber)}
        onPress={openUrl}
      />
      {hasFailed && <ErrorMessage message={strings.common.callFailed(phoneNumber)} />}
    </>
  );
}
