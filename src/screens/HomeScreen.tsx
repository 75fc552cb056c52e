import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RetryButton } from '../components/common/RetryButton';
import { ScrollArea } from '../components/common/ScrollArea';
import {
  getErrorStatus,
  LoadingView,
  type Status,
  StatusView,
} from '../components/common/StatusView';
import { HomeHeader } from '../components/home/HomeHeader';
import { HomeSections } from '../components/home/HomeSections';
import { SessionEndNotice } from '../components/home/SessionEndNotice';
import { useCatalogue, useCatalogueStatus } from '../hooks/useCatalogue';
import { strings } from '../i18n/en';
import { contentColumn, spacing, useColors } from '../theme';

const EMPTY_STATUS: Status = {
  icon: 'book-outline',
  title: strings.lists.emptyTitle,
  message: strings.home.empty,
};

function HomeContent(): ReactNode {
  const { topics } = useCatalogue();
  const { isLoaded, failure, retryLoad } = useCatalogueStatus();
  if (topics.length > 0) {
    return <HomeSections />;
  }
  if (!isLoaded && failure === null) {
    return <LoadingView />;
  }
  return (
    <StatusView {...(failure ? getErrorStatus(failure.code) : EMPTY_STATUS)}>
      <RetryButton onPress={retryLoad} />
    </StatusView>
  );
}

export function HomeScreen(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const insetStyle = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };

  return (
    <View role="main" style={[styles.screen, { backgroundColor: colors.background }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <View style={[styles.screen, insetStyle]}>
        <ScrollArea>
          <HomeHeader />
          <View style={styles.content}>
            <SessionEndNotice />
            <HomeContent />
          </View>
        </ScrollArea>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { ...contentColumn, flexGrow: 1, gap: spacing.md, paddingVertical: spacing.md },
});
