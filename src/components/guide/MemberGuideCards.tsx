import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useRuntime } from '../../hooks/useRuntime';
import { useIsGuideCached } from '../../hooks/useIsGuideCached';
import { strings } from '../../i18n/en';
import { removeProgress, unsaveGuide } from '../../store/actions/memberGuides';
import type { Progress, SavedGuide } from '../../types/api';
import { getResumeStepIndex } from '../../utils/progress';
import { ActionButton } from '../common/ActionButton';
import { NavigationCard } from '../common/NavigationCard';
import { ProgressBar } from '../common/ProgressBar';
import { ScaledText } from '../common/ScaledText';
import { SurfacePanel } from '../common/SurfacePanel';

interface UnavailableCardProps {
  title: string;
  onRemove(): void;
}

function UnavailableCard({ title, onRemove }: UnavailableCardProps): ReactNode {
  return (
    <SurfacePanel title={title}>
      <ScaledText variant="detail" color="mutedText">
        {strings.lists.unavailable}
      </ScaledText>
      <ActionButton
        icon="trash-outline"
        label={strings.lists.remove}
        aria-label={strings.lists.removeGuide(title)}
        onPress={onRemove}
      />
    </SurfacePanel>
  );
}

export interface MemberGuideCardProps<GuideRecord> {
  record: GuideRecord;
}

export function InProgressCard({ record }: MemberGuideCardProps<Progress>): ReactNode {
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const entry = useCatalogue().guideEntriesById.get(record.guideId);
  if (entry === undefined) {
    return (
      <UnavailableCard
        title={record.guideTitle}
        onRemove={() => removeProgress(runtime, record.guideId)}
      />
    );
  }
  const { guide, organisation } = entry;
  const stepIndex = getResumeStepIndex(guide, record);
  return (
    <NavigationCard
      title={guide.title}
      details={[organisation.name]}
      logoUrl={organisation.logoUrl}
      childrenLabel={strings.common.stepPosition(stepIndex, guide.stepCount)}
      onPress={() => navigation.navigate('Step', { slug: guide.slug })}
    >
      <ProgressBar stepIndex={stepIndex} stepCount={guide.stepCount} />
    </NavigationCard>
  );
}

export function SavedGuideCard({ record }: MemberGuideCardProps<SavedGuide>): ReactNode {
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const entry = useCatalogue().guideEntriesById.get(record.guideId);
  const isCached = useIsGuideCached(record.guideId);
  if (entry === undefined) {
    return (
      <UnavailableCard
        title={record.guideTitle}
        onRemove={() => unsaveGuide(runtime, record.guideId)}
      />
    );
  }
  const { guide, organisation } = entry;
  return (
    <NavigationCard
      title={guide.title}
      details={[isCached ? `${organisation.name} · ${strings.lists.cached}` : organisation.name]}
      logoUrl={organisation.logoUrl}
      onPress={() => navigation.navigate('GuideOverview', { slug: guide.slug })}
    />
  );
}
