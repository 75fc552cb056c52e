import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { strings } from '../../i18n/en';
import type { GuideSuggestion } from '../../types/api';
import type { GuideEntry } from '../../utils/catalogueIndex';
import { TopicGrid } from '../catalogue/TopicGrid';
import { NavigationCard } from '../common/NavigationCard';
import { OrganisationLogo } from '../common/OrganisationLogo';
import { ScaledText } from '../common/ScaledText';
import { SectionTitle } from '../common/SectionTitle';
import { SurfacePanel } from '../common/SurfacePanel';

interface ResultListProps {
  title: string;
  results: (GuideEntry & { reason?: string })[];
}

function ResultList({ title, results }: ResultListProps): ReactNode {
  const navigation = useAppNavigation();
  const { appliesToPhone } = useCatalogue();
  const sortedResults = results.filter(({ guide }) => appliesToPhone(guide));
  return (
    <>
      <SectionTitle title={title} />
      {sortedResults.map(({ guide, organisation, reason }) => (
        <NavigationCard
          key={guide.id}
          title={guide.title}
          details={reason ? [organisation.name, reason] : [organisation.name]}
          image={<OrganisationLogo logoUrl={organisation.logoUrl} />}
          onPress={() => navigation.navigate('GuideOverview', { slug: guide.slug })}
        />
      ))}
    </>
  );
}

interface KeywordResultsProps {
  matches: GuideEntry[];
  isAnnounced: boolean;
}

export function KeywordResults({ matches, isAnnounced }: KeywordResultsProps): ReactNode {
  const isOnline = useIsOnline();
  const { keywordMatches, noKeywordMatches, noCachedMatches, resultCount } = strings.search;
  useAnnouncement(isAnnounced ? resultCount(matches.length) : null);
  if (matches.length === 0) {
    return <ScaledText>{isOnline ? noKeywordMatches : noCachedMatches}</ScaledText>;
  }
  return <ResultList title={keywordMatches} results={matches} />;
}

interface AskResultsProps {
  suggestions: GuideSuggestion[];
}

export function AskResults({ suggestions }: AskResultsProps): ReactNode {
  const { guideEntriesById } = useCatalogue();
  const results = suggestions.flatMap(({ guideId, reason }) => {
    const entry = guideEntriesById.get(guideId);
    return entry ? [{ ...entry, reason }] : [];
  });
  const { noSuggestions, noSuggestionsHint, resultCount } = strings.search;
  useAnnouncement(results.length === 0 ? noSuggestions : resultCount(results.length));

  if (results.length > 0) {
    return <ResultList title={strings.search.suggestions} results={results} />;
  }
  return (
    <>
      <SurfacePanel title={noSuggestions}>
        <ScaledText>{noSuggestionsHint}</ScaledText>
      </SurfacePanel>
      <TopicGrid />
    </>
  );
}
