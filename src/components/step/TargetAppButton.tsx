import { type ReactNode, useState } from 'react';

import { useDevice } from '../../hooks/useDevice';
import { strings } from '../../i18n/en';
import type { TargetApp } from '../../types/api';
import { ActionButton } from '../common/ActionButton';
import { ErrorMessage } from '../common/ErrorMessage';

interface TargetAppButtonProps {
  app: TargetApp;
}

export function TargetAppButton({ app }: TargetAppButtonProps): ReactNode {
  const { appLauncher } = useDevice();
  const [hasFailed, setHasFailed] = useState(false);

  function openTargetApp(): void {
    appLauncher.openApp(app).catch(() => setHasFailed(true));
  }

  return hasFailed ? (
    <ErrorMessage message={strings.appSwitching.openFailed(app.name)} />
  ) : (
    <ActionButton
      icon="open-outline"
      label={strings.appSwitching.open(app.name)}
      onPress={openTargetApp}
    />
  );
}
