import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { strings } from '../../i18n/en';
import { radii, spacing, useColors } from '../../theme';
import type { GuideEntry } from '../../utils/catalogueIndex';
import type { GuideTask } from '../../utils/guideTasks';
import { GuideIcon } from '../catalogue/GuideIcon';
import { ActionButton } from '../common/ActionButton';
import { NavigationCard } from '../common/NavigationCard';
import { NoticeBanner } from '../common/NoticeBanner';
import { OrganisationLogo } from '../common/OrganisationLogo';
import { RevealedView } from '../common/RevealedView';
import { ScaledIcon } from '../common/ScaledIcon';
import { ScaledText } from '../common/ScaledText';
import { SurfacePanel } from '../common/SurfacePanel';
import { TouchTarget } from '../common/TouchTarget';

const BANKING_TOPIC_ID = 'banking';

interface TaskProps {
  task: GuideTask;
}

function getChooserCopy({ entries }: GuideTask): typeof strings.search.bankChooser {
  const isBanking = entries.every(({ guide }) => guide.topicId === BANKING_TOPIC_ID);
  return isBanking ? strings.search.bankChooser : strings.search.organisationChooser;
}

function OrganisationButton({ guide, organisation }: GuideEntry): ReactNode {
  const navigation = useAppNavigation();
  const colors = useColors();
  return (
    <TouchTarget
      aria-label={organisation.name}
      onPress={() => navigation.navigate('GuideOverview', { slug: guide.slug })}
      style={[styles.organisation, { borderColor: colors.controlBorder }]}
    >
      <OrganisationLogo logoUrl={organisation.logoUrl} size={42} />
      <ScaledText variant="label" style={styles.name}>
        {organisation.name}
      </ScaledText>
      <ScaledIcon name="chevron-forward" />
    </TouchTarget>
  );
}

function OrganisationChooser({ task }: TaskProps): ReactNode {
  const [isMissingPressed, setIsMissingPressed] = useState(false);
  const isOnline = useIsOnline();
  const copy = getChooserCopy(task);
  const entries = [...task.entries].sort((first, second) =>
    first.organisation.name.localeCompare(second.organisation.name),
  );
  return (
    <SurfacePanel title={task.title}>
      {task.reason !== undefined && (
        <ScaledText variant="detail" color="mutedText">
          {task.reason}
        </ScaledText>
      )}
      <ScaledText variant="label">{copy.prompt}</ScaledText>
      <View style={styles.list}>
        {entries.map((entry) => (
          <OrganisationButton key={entry.guide.id} {...entry} />
        ))}
        <ActionButton
          label={strings.search.organisationMissing}
          onPress={() => setIsMissingPressed(true)}
        />
      </View>
      {isMissingPressed && (
        <RevealedView>
          <NoticeBanner
            isAnnounced
            icon="call-outline"
            text={isOnline ? copy.missingAdvice : strings.search.organisationNotCached}
          />
        </RevealedView>
      )}
    </SurfacePanel>
  );
}

interface TaskCardProps extends TaskProps {
  isInitiallyExpanded: boolean;
}

/** Opens the task's only guide, or lets the user choose among its organisations. */
export function TaskCard({ task, isInitiallyExpanded }: TaskCardProps): ReactNode {
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [entry, ...otherEntries] = task.entries;
  const reasons = task.reason === undefined ? [] : [task.reason];

  function expandTask(): void {
    Keyboard.dismiss();
    setIsExpanded(true);
  }

  if (entry && otherEntries.length === 0) {
    return (
      <NavigationCard
        title={task.title}
        details={[entry.organisation.name, ...reasons]}
        image={<OrganisationLogo logoUrl={entry.organisation.logoUrl} />}
        onPress={() => navigation.navigate('GuideOverview', { slug: entry.guide.slug })}
      />
    );
  }
  if (isInitiallyExpanded) {
    return <OrganisationChooser task={task} />;
  }
  if (isExpanded) {
    return (
      <RevealedView>
        <OrganisationChooser task={task} />
      </RevealedView>
    );
  }
  return (
    <NavigationCard
      title={task.title}
      details={[getChooserCopy(task).hint, ...reasons]}
      image={<GuideIcon name={entry?.guide.icon ?? ''} />}
      onPress={expandTask}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  organisation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: radii.control,
  },
  name: { flex: 1 },
});
