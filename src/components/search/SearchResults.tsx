import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { strings } from '../../i18n/en';
import type { GuideTask } from '../../utils/guideTasks';
import { TopicGrid } from '../catalogue/TopicGrid';
import { RevealedView } from '../common/RevealedView';
import { ScaledText } from '../common/ScaledText';
import { SectionTitle } from '../common/SectionTitle';
import { SurfacePanel } from '../common/SurfacePanel';
import { TaskCard } from './TaskCard';

interface TaskListProps {
  title: string;
  tasks: GuideTask[];
  isFirstExpanded?: boolean;
}

function TaskList({ title, tasks, isFirstExpanded = false }: TaskListProps): ReactNode {
  return (
    tasks.length > 0 && (
      <>
        <SectionTitle title={title} />
        {tasks.map((task, index) => (
          <TaskCard
            key={task.title}
            task={task}
            isInitiallyExpanded={isFirstExpanded && index === 0}
          />
        ))}
      </>
    )
  );
}

interface KeywordResultsProps {
  keywordTasks: GuideTask[];
  /** While urgent advice shows, nothing else is announced and no "nothing found" message appears. */
  hasUrgentAdvice: boolean;
}

export function KeywordResults({ keywordTasks, hasUrgentAdvice }: KeywordResultsProps): ReactNode {
  const isOnline = useIsOnline();
  const { keywordMatches, noKeywordMatches, noCachedMatches, resultCount } = strings.search;
  useAnnouncement(hasUrgentAdvice ? null : resultCount(keywordTasks.length));
  if (keywordTasks.length === 0 && !hasUrgentAdvice) {
    return <ScaledText>{isOnline ? noKeywordMatches : noCachedMatches}</ScaledText>;
  }
  return <TaskList title={keywordMatches} tasks={keywordTasks} />;
}

interface AskResultsProps extends KeywordResultsProps {
  suggestedTasks: GuideTask[];
}

export function AskResults({
  suggestedTasks,
  keywordTasks,
  hasUrgentAdvice,
}: AskResultsProps): ReactNode {
  const { suggestions, keywordMatches, noSuggestions, noSuggestionsHint, resultCount } =
    strings.search;
  const hasAnswer = suggestedTasks.length > 0;
  const announcement = hasAnswer ? resultCount(suggestedTasks.length) : noSuggestions;
  useAnnouncement(hasUrgentAdvice ? null : announcement);

  const suggestionList = <TaskList title={suggestions} tasks={suggestedTasks} isFirstExpanded />;
  const keywordList = <TaskList title={keywordMatches} tasks={keywordTasks} />;
  if (hasUrgentAdvice) {
    return hasAnswer ? suggestionList : keywordList;
  }
  if (hasAnswer) {
    return <RevealedView>{suggestionList}</RevealedView>;
  }
  return (
    <>
      <RevealedView>
        <SurfacePanel title={noSuggestions}>
          <ScaledText>{noSuggestionsHint}</ScaledText>
        </SurfacePanel>
      </RevealedView>
      {keywordList}
      <TopicGrid />
    </>
  );
}
