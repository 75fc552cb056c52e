import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsGuideCached } from '../../hooks/useGuide';
import { useMemberGuideActions, useMemberGuides } from '../../hooks/useMemberGuides';
import { useSession } from '../../hooks/useSession';
import { useUsageEvent } from '../../hooks/useUsageEvent';
import { strings } from '../../i18n/en';
import type { GuideEntry } from '../../utils/catalogueIndex';
import { getResumeStepIndex, isProgressOutdated } from '../../utils/progress';
import { IndependenceNotice } from '../catalogue/IndependenceNotice';
import { OrganisationHeader } from '../catalogue/OrganisationHeader';
import { ActionButton } from '../common/ActionButton';
import { IconText } from '../common/IconText';
import { ScaledText } from '../common/ScaledText';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScreenTitle } from '../common/ScreenTitle';
import { SurfacePanel } from '../common/SurfacePanel';
import { GuideUpdatedNotice } from './GuideUpdatedNotice';
import { IntroductionPanel } from './IntroductionPanel';
import { ProgressControls } from './ProgressControls';
import { SaveAndShareButtons } from './SaveAndShareButtons';

interface GuideOverviewProps extends GuideEntry {
  errorNotice?: ReactNode;
}

export function GuideOverview({ guide, organisation, errorNotice }: GuideOverviewProps): ReactNode {
  const navigation = useAppNavigation();
  const { member } = useSession();
  const { progressRecords } = useMemberGuides();
  const { removeProgress } = useMemberGuideActions();
  const hasFinishedGuide = progressRecords.some((record) => record.state === 'finished');
  const isCached = useIsGuideCached(guide.id);
  useUsageEvent('guide_viewed', guide.id);

  const { slug, verifiedOn } = guide;
  const progress = progressRecords.find((record) => record.guideId === guide.id);
  const startLabels = {
    none: strings.overview.start,
    in_progress: strings.overview.resume(getResumeStepIndex(guide, progress)),
    finished: strings.overview.restart,
  };

  function startGuide(): void {
    if (member === null) {
      navigation.navigate('SignIn', { intent: { action: 'start', slug } });
    } else {
      if (progress?.state === 'finished') {
        removeProgress(guide.id);
      }
      navigation.navigate('Step', { slug });
    }
  }

  const startButton = (
    <ActionButton
      variant="primary"
      icon="arrow-forward"
      iconPosition="end"
      label={startLabels[progress?.state ?? 'none']}
      onPress={startGuide}
    />
  );

  return (
    <ScreenLayout footer={startButton}>
      {errorNotice}
      <OrganisationHeader
        logoUrl={organisation.logoUrl}
        detail={strings.common.guideLength(guide.stepCount, guide.minutes)}
      >
        <ScaledText variant="label">{organisation.name}</ScaledText>
      </OrganisationHeader>
      <ScreenTitle title={guide.title} />
      <ScaledText>{guide.summary}</ScaledText>
      {isProgressOutdated(guide, progress) && <GuideUpdatedNotice />}
      <IndependenceNotice organisation={organisation} />
      {guide.prerequisites.length > 0 && (
        <SurfacePanel title={strings.overview.prerequisites}>
          {guide.prerequisites.map((prerequisite) => (
            <IconText key={prerequisite} icon="checkmark-circle-outline" text={prerequisite} />
          ))}
        </SurfacePanel>
      )}
      <SaveAndShareButtons
        guide={guide}
        organisation={organisation}
        saveLabel={strings.overview.save}
      />
      {!hasFinishedGuide && <IntroductionPanel />}
      {member !== null && (
        <ActionButton
          icon="list"
          label={strings.overview.allSteps}
          onPress={() => navigation.navigate('AllSteps', { slug })}
        />
      )}
      {progress?.state === 'in_progress' && <ProgressControls guide={guide} />}
      <IconText
        icon="calendar-outline"
        color="mutedText"
        text={verifiedOn ? strings.overview.verifiedOn(verifiedOn) : strings.overview.unverified}
      />
      {isCached && (
        <IconText icon="cloud-done-outline" color="success" text={strings.lists.cached} />
      )}
    </ScreenLayout>
  );
}
