import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { ActionButton } from '../components/common/ActionButton';
import { AdaptiveRow } from '../components/common/AdaptiveRow';
import { ErrorMessage } from '../components/common/ErrorMessage';
import { IconText } from '../components/common/IconText';
import { NoticeBanner } from '../components/common/NoticeBanner';
import { ScaledText } from '../components/common/ScaledText';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { TextField } from '../components/common/TextField';
import { AskHistory } from '../components/search/AskHistory';
import { AskResults, KeywordResults } from '../components/search/SearchResults';
import { UrgentAdvice } from '../components/search/UrgentAdvice';
import { useAsk } from '../hooks/useAsk';
import { useGuideSearch } from '../hooks/useGuideSearch';
import { useIsOnline } from '../hooks/useIsOnline';
import { strings } from '../i18n/en';
import { findSensitiveInput } from '../utils/search/sensitiveInput';
import { findUrgentAdvice } from '../utils/search/urgentAdvice';

const MAX_QUERY_LENGTH = 300;
const LENGTH_WARNING_THRESHOLD = 50;

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const isOnline = useIsOnline();
  const keywordMatches = useGuideSearch(query);
  const { isPending, suggestions, failure, submitQuery, clearSuggestions } = useAsk();
  const isQueryEmpty = query.trim() === '';
  const hasCardNumber = findSensitiveInput(query) !== null;
  const isOffline = !isOnline || failure?.code === 'offline';
  const urgentAdviceKinds = [findUrgentAdvice(query) ?? []].flat();
  const remainingLength = MAX_QUERY_LENGTH - query.length;

  function changeQuery(text: string): void {
    setQuery(text);
    clearSuggestions();
  }

  function askQuery(text: string): void {
    setQuery(text);
    Keyboard.dismiss();
    if (isOnline && text.trim() !== '' && findSensitiveInput(text) === null) {
      void submitQuery(text);
    }
  }

  return (
    <ScreenLayout>
      <ScreenTitle title={strings.search.prompt} isCompact takesFocus={false} />
      <TextField
        label={strings.search.prompt}
        isLabelHidden
        value={query}
        onChangeText={changeQuery}
        onSubmitEditing={() => askQuery(query)}
        errorMessage={hasCardNumber ? strings.search.cardNumber : null}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="search"
      />
      {remainingLength <= LENGTH_WARNING_THRESHOLD && (
        <ScaledText variant="detail" color="mutedText">
          {strings.search.remainingLength(remainingLength)}
        </ScaledText>
      )}
      {urgentAdviceKinds.map((kind) => (
        <UrgentAdvice key={kind} kind={kind} />
      ))}
      <AdaptiveRow>
        <ActionButton
          variant="primary"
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
          />
        )}
      </AdaptiveRow>
      {isOffline && (
        <NoticeBanner isAnnounced icon="cloud-offline-outline" text={strings.common.offline} />
      )}
      {failure && !isOffline && !hasCardNumber && (
        <ErrorMessage message={strings.search.askFailed} />
      )}
      {isQueryEmpty && (
        <>
          <ScaledText color="mutedText">{strings.search.hint}</ScaledText>
          <AskHistory onSelect={askQuery} />
        </>
      )}
      {suggestions && <AskResults suggestions={suggestions} />}
      {!suggestions && !isQueryEmpty && !hasCardNumber && (
        // Announcing the count would interrupt the urgent advice.
        <KeywordResults matches={keywordMatches} isAnnounced={urgentAdviceKinds.length === 0} />
      )}
      <IconText icon="medkit-outline" color="mutedText" text={strings.search.emergencyLine} />
    </ScreenLayout>
  );
}
