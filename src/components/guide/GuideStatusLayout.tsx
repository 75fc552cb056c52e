import type { ReactNode } from 'react';

import type { GuideRequest } from '../../hooks/useGuide';
import { strings } from '../../i18n/en';
import { RetryButton } from '../common/RetryButton';
import { ScreenLayout } from '../common/ScreenLayout';
import { StatusLayout } from '../common/StatusLayout';
import { getErrorStatus, LoadingView, StatusView } from '../common/StatusView';

/** Replaces a screen whose guide is loading, unreachable or withdrawn. */
export function GuideStatusLayout({ isUnavailable, failure, retryLoad }: GuideRequest): ReactNode {
  if (isUnavailable) {
    const { unavailableTitle, unavailable } = strings.overview;
    return <StatusLayout icon="book-outline" title={unavailableTitle} message={unavailable} />;
  }
  return (
    <ScreenLayout>
      {failure ? (
        <StatusView {...getErrorStatus(failure.code)}>
          <RetryButton onPress={retryLoad} />
        </StatusView>
      ) : (
        <LoadingView />
      )}
    </ScreenLayout>
  );
}
