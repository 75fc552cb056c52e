import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useIsGuideCached } from '../../hooks/useGuide';
import { useMemberGuideActions } from '../../hooks/useMemberGuides';
import { strings } from '../../i18n/en';
import { spacing } from '../../theme';
import type { Progress, SavedGuide } from '../../types/api';
import { getResumeStepIndex } from '../../utils/progress';
import { ActionButton } from '../common/ActionButton';
import { ConfirmationPrompt } from '../common/ConfirmationPrompt';
import { NavigationCard } from '../common/NavigationCard';
import { OrganisationLogo } from '../common/OrganisationLogo';
import { ProgressBar } from '../common/ProgressBar';
import { ScaledText } from '../common/ScaledText';
import { SurfacePanel } from '../common/SurfacePanel';

export interface MemberGuideCardProps<GuideRecord> {
  record: GuideRecord;
}

/** Renders a record whose guide is not in the catalogue. Remove deletes it from both lists. */
function UnavailableCard({ record }: MemberGuideCardProps<Progress | SavedGuide>): ReactNode {
  const { removeProgress, unsaveGuide } = useMemberGuideActions();

  function removeGuide(): void {
    removeProgress(record.guideId);
    unsaveGuide(record.guideId);
  }

  return (
    <SurfacePanel title={record.guideTitle}>
      <View>
        <ScaledText variant="detail" color="mutedText">
          {record.organisationName}
        </ScaledText>
        <ScaledText variant="smallLabel">{strings.lists.unavailable}</ScaledText>
      </View>
      <RemoveButton guideTitle={record.guideTitle} onPress={removeGuide} />
    </SurfacePanel>
  );
}

interface RemoveButtonProps {
  guideTitle: string;
  onPress(): void;
}

function RemoveButton({ guideTitle, onPress }: RemoveButtonProps): ReactNode {
  return (
    <ActionButton
      icon="trash-outline"
      label={strings.lists.remove}
      aria-label={strings.lists.removeGuide(guideTitle)}
      onPress={onPress}
    />
  );
}

export function InProgressCard({ record }: MemberGuideCardProps<Progress>): ReactNode {
  const navigation = useAppNavigation();
  const entry = useCatalogue().guideEntriesById.get(record.guideId);
  if (entry === undefined) {
    return <UnavailableCard record={record} />;
  }
  const { guide, organisation } = entry;
  const stepIndex = getResumeStepIndex(guide, record);
  return (
    <NavigationCard
      title={guide.title}
      details={[organisation.name]}
      image={<OrganisationLogo logoUrl={organisation.logoUrl} />}
      childrenLabel={strings.common.stepPosition(stepIndex, guide.stepCount)}
      onPress={() => navigation.navigate('Step', { slug: guide.slug })}
    >
      <ProgressBar stepIndex={stepIndex} stepCount={guide.stepCount} />
    </NavigationCard>
  );
}

export function RemovableInProgressCard({ record }: MemberGuideCardProps<Progress>): ReactNode {
  const { removeProgress } = useMemberGuideActions();
  const isAvailable = useCatalogue().guideEntriesById.has(record.guideId);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.group}>
      <InProgressCard record={record} />
      {isAvailable && !isConfirming && (
        <RemoveButton guideTitle={record.guideTitle} onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmationPrompt
          copy={strings.overview.progressPrompts.remove}
          onConfirm={() => removeProgress(record.guideId)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

export function SavedGuideCard({ record }: MemberGuideCardProps<SavedGuide>): ReactNode {
  const navigation = useAppNavigation();
  const entry = useCatalogue().guideEntriesById.get(record.guideId);
  const isCached = useIsGuideCached(record.guideId);
  if (entry === undefined) {
    return <UnavailableCard record={record} />;
  }
  const { guide, organisation } = entry;
  return (
    <NavigationCard
      title={guide.title}
      details={[isCached ? `${organisation.name} · ${strings.lists.cached}` : organisation.name]}
      image={<OrganisationLogo logoUrl={organisation.logoUrl} />}
      onPress={() => navigation.navigate('GuideOverview', { slug: guide.slug })}
    />
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm, paddingBottom: spacing.md } });
