import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ActionButton } from '../components/common/ActionButton';
import { AdaptiveRow } from '../components/common/AdaptiveRow';
import { ErrorMessage } from '../components/common/ErrorMessage';
import { IconText } from '../components/common/IconText';
import { NoticeBanner } from '../components/common/NoticeBanner';
import { RevealedView } from '../components/common/RevealedView';
import { ScaledText } from '../components/common/ScaledText';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { TextField } from '../components/common/TextField';
import { AskHistory } from '../components/search/AskHistory';
import { CommonQueries } from '../components/search/CommonQueries';
import { AskResults, KeywordResults } from '../components/search/SearchResults';
import { SearchTopBar } from '../components/search/SearchTopBar';
import { UrgentAdvice } from '../components/search/UrgentAdvice';
import { useAsk } from '../hooks/useAsk';
import { useCatalogue, useCatalogueStatus } from '../hooks/useCatalogue';
import { useGuideSearch } from '../hooks/useGuideSearch';
import { useIsOnline } from '../hooks/useIsOnline';
import { strings } from '../i18n/en';
import { buildSuggestedTasks, removeUnsafeTasks } from '../utils/guideTasks';
import { findSensitiveInput } from '../utils/search/sensitiveInput';
import { findUrgentAdvice } from '../utils/search/urgentAdvice';

const MAX_QUERY_LENGTH = 300;
const LENGTH_WARNING_THRESHOLD = 50;

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const [submissionCount, setSubmissionCount] = useState(0);
  const isOnline = useIsOnline();
  const catalogue = useCatalogue();
  const isCatalogueLoaded = useCatalogueStatus().isLoaded;
  const { isPending, suggestions, failure, submitQuery, clearSuggestions } = useAsk();

  const isQueryEmpty = query.trim() === '';
  const isOffline = !isOnline || failure?.code === 'offline';
  const sensitiveInputCode = findSensitiveInput(query);
  const advice = findUrgentAdvice(query);
  const remainingLength = MAX_QUERY_LENGTH - query.length;
  const resultProps = {
    keywordTasks: removeUnsafeTasks(useGuideSearch(query), advice),
    hasUrgentAdvice: advice !== null,
  };

  function changeQuery(text: string): void {
    setQuery(text);
    clearSuggestions();
  }

  function askQuery(text: string): void {
    setQuery(text);
    setSubmissionCount(submissionCount + 1);
    Keyboard.dismiss();
    if (isOnline && text.trim() !== '' && findSensitiveInput(text) === null) {
      void submitQuery(text);
    }
  }

  function renderResults(): ReactNode {
    if (isQueryEmpty) {
      return (
        <>
          <CommonQueries onSelect={askQuery} />
          <AskHistory onSelect={askQuery} />
        </>
      );
    }
    if (!isCatalogueLoaded) {
      return <ScaledText color="danger">{strings.search.catalogueMissing}</ScaledText>;
    }
    if (suggestions) {
      return (
        <AskResults
          suggestedTasks={removeUnsafeTasks(buildSuggestedTasks(suggestions, catalogue), advice)}
          {...resultProps}
        />
      );
    }
    return sensitiveInputCode === null && <KeywordResults {...resultProps} />;
  }

  return (
    <ScreenLayout topBar={<SearchTopBar />}>
      <ScreenTitle title={strings.search.prompt} isCompact takesFocus={false} />
      <TextField
        label={strings.search.prompt}
        isLabelHidden
        value={query}
        onChangeText={changeQuery}
        onSubmitEditing={() => askQuery(query)}
        errorMessage={sensitiveInputCode && strings.search.sensitiveInput[sensitiveInputCode]}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="search"
      />
      {isQueryEmpty && (
        <IconText icon="mic-outline" color="mutedText" text={strings.search.dictationHint} />
      )}
      {remainingLength <= LENGTH_WARNING_THRESHOLD && (
        <ScaledText variant="detail" color="mutedText">
          {strings.search.remainingLength(remainingLength)}
        </ScaledText>
      )}
      {advice && (
        // The key scrolls the advice into view again at each press of Ask.
        <RevealedView key={submissionCount}>
          <UrgentAdvice kind={advice} />
        </RevealedView>
      )}
      <AdaptiveRow>
        <ActionButton
          variant={advice ? 'secondary' : 'primary'}
          icon="chatbubble-ellipses-outline"
          label={strings.search.ask}
          disabled={!isOnline || isQueryEmpty}
          isBusy={isPending}
          onPress={() => askQuery(query)}
        />
        {!isQueryEmpty && (
          <ActionButton
            icon="close-circle"
            label={strings.search.clear}
            onPress={() => changeQuery('')}
            style={styles.clearButton}
          />
        )}
      </AdaptiveRow>
      {isOffline && (
        <NoticeBanner isAnnounced icon="cloud-offline-outline" text={strings.common.offline} />
      )}
      {failure && !isOffline && <ErrorMessage message={strings.search.askFailed} />}
      {renderResults()}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ clearButton: { flexGrow: 1 } });
