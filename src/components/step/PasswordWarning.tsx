import type { ReactNode } from 'react';

import { strings } from '../../i18n/en';
import { NoticeBanner } from '../common/NoticeBanner';

export function PasswordWarning(): ReactNode {
  const { passwordWarningTitle, passwordWarning } = strings.step;
  return (
    <NoticeBanner isWarning icon="warning" title={passwordWarningTitle} text={passwordWarning} />
  );
}
