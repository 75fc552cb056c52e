import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { strings } from '../../i18n/en';
import { ActionButton } from './ActionButton';
import { ScreenLayout } from './ScreenLayout';
import { type Status, StatusView } from './StatusView';

/** A whole screen for content that does not exist, with Home as the next action. */
export function StatusLayout(status: Status): ReactNode {
  const navigation = useNavigation();
  const homeButton = (
    <ActionButton
      variant="primary"
      label={strings.common.home}
      onPress={() => navigation.dispatch(StackActions.popTo('Home'))}
    />
  );
  return (
    <ScreenLayout>
      <StatusView {...status}>{homeButton}</StatusView>
    </ScreenLayout>
  );
}

export function EmptyListLayout(): ReactNode {
  const { emptyTitle, empty } = strings.lists;
  return <StatusLayout icon="book-outline" title={emptyTitle} message={empty} />;
}
