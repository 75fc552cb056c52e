import type { ReactNode } from 'react';

import { useExternalUrl } from '../../hooks/useExternalUrl';
import { strings } from '../../i18n/en';
import type { UrgentAdviceKind } from '../../utils/search/urgentAdvice';
import { removeBlankCharacters } from '../../utils/text';
import { ActionButton } from '../common/ActionButton';
import { ErrorMessage } from '../common/ErrorMessage';
import { NoticeBanner } from '../common/NoticeBanner';

interface UrgentAdviceProps {
  kind: UrgentAdviceKind;
}

export function UrgentAdvice({ kind }: UrgentAdviceProps): ReactNode {
  const { title, body, phoneNumber } = strings.urgentAdvice[kind];
  const { hasFailed, openUrl } = useExternalUrl(`tel:${removeBlankCharacters(phoneNumber)}`);
  return (
    <NoticeBanner isWarning isAnnounced icon="warning" title={title} text={body}>
      <ActionButton
        variant="primary"
        icon="call"
        label={strings.urgentAdvice.call(phoneNumber)}
        onPress={openUrl}
      />
      {hasFailed && <ErrorMessage message={strings.urgentAdvice.callFailed(phoneNumber)} />}
    </NoticeBanner>
  );
}
