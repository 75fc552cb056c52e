import type { ReactNode } from 'react';

import { useExternalUrl } from '../../hooks/useExternalUrl';
import { strings } from '../../i18n/en';
import { ActionButton } from '../common/ActionButton';
import { ErrorMessage } from '../common/ErrorMessage';

interface WebsiteButtonProps {
  url: string;
}

export function WebsiteButton({ url }: WebsiteButtonProps): ReactNode {
  const { hasFailed, openUrl } = useExternalUrl(url);
  const host = new URL(url).hostname.replace(/^www\./, '');
  // A zero-width space lets a long host wrap after a dot rather than inside a word.
  const wrappableHost = host.replaceAll('.', '.\u200B');
  return (
    <>
      <ActionButton
        icon="open-outline"
        label={`${strings.step.openLink}\n${wrappableHost}`}
        aria-label={`${strings.step.openLink} ${host}`}
        onPress={openUrl}
      />
      {hasFailed && <ErrorMessage message={strings.step.openLinkFailed(host)} />}
    </>
  );
}
