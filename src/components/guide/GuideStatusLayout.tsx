import type { ReactNode } from 'react';

import type { GuideRequest } from '../../hooks/useGuide';
import { strings } from '../../i18n/en';
import { RetryButton } from '../common/RetryButton';
import { ScreenLayout } from '../common/ScreenLayout';
import { StatusLayout } from '../common/StatusLayout';
import { getErrorStatus, LoadingView, StatusView } from '../common/StatusView';

/** Takes the place of a screen whose guide is loading, unreachable or withdrawn. */
export function GuideStatusLayout({ errorCode, retryLoad }: GuideRequest): ReactNode {
  if (errorCode === 'guide_not_found') {
    const { unavailableTitle, unavailable } = strings.overview;
    return <StatusLayout icon="book-outline" title={unavailableTitle} message={unavailable} />;
  }
  return (
    <ScreenLayout>
      {errorCode ? (
        <StatusView {...getErrorStatus(errorCode)}>
          <RetryButton onPress={retryLoad} />
        </StatusView>
      ) : (
        <LoadingView />
      )}
    </ScreenLayout>
  );
}
