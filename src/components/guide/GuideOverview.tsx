import type { ReactNode } from 'react';

import { useIsGuideCached } from '../../hooks/useGuide';
import { useProgress } from '../../hooks/useMemberGuides';
import { useSession } from '../../hooks/useSession';
import { useTextScale } from '../../hooks/useTextScale';
import { useUsageEvent } from '../../hooks/useUsageEvent';
import { strings } from '../../i18n/en';
import { useTopicTint } from '../../theme';
import type { Guide } from '../../types/api';
import type { GuideProps } from '../../types/guideProps';
import type { GuideEntry } from '../../utils/catalogueIndex';
import { getSpokenHelp } from '../../utils/guideText';
import { isProgressOutdated } from '../../utils/progress';
import { splitFirstSentence } from '../../utils/text';
import { IndependenceNotice } from '../catalogue/IndependenceNotice';
import { TintedHeader } from '../catalogue/TintedHeader';
import { IconText } from '../common/IconText';
import { NoticeBanner } from '../common/NoticeBanner';
import { ScaledText } from '../common/ScaledText';
import { ScreenLayout } from '../common/ScreenLayout';
import { GuideThumbnail } from './GuideThumbnail';
import { GuideToolbar } from './GuideToolbar';
import { GuideUpdatedNotice } from './GuideUpdatedNotice';
import { HelpPanel } from './HelpPanel';
import { MemberGuideButtons } from './MemberGuideButtons';
import { PrerequisitesPanel } from './PrerequisitesPanel';
import { ProgressControls } from './ProgressControls';
import { StartButton } from './StartButton';

// The column width, at a text scale of 1, that leaves a title room beside the thumbnail.
const MIN_WIDTH_FOR_THUMBNAIL = 360;

interface GuideOverviewProps extends GuideEntry {
  /** Undefined until the whole guide has loaded. */
  loadedGuide?: Guide;
  errorNotice?: ReactNode;
}

function getSpokenText({ guide, organisation, loadedGuide }: GuideOverviewProps): string {
  const parts = [
    `${guide.title}.`,
    guide.summary,
    loadedGuide?.warningText,
    organisation.independenceNote,
  ];
  if (guide.prerequisites.length > 0) {
    parts.push(`${strings.overview.prerequisites}: ${guide.prerequisites.join('. ')}.`);
  }
  if (loadedGuide?.helpText) {
    parts.push(getSpokenHelp(loadedGuide));
  }
  return parts.filter(Boolean).join(' ');
}

function GuideWarning({ guide }: GuideProps): ReactNode {
  const { firstSentence, remainder } = splitFirstSentence(guide.warningText);
  return (
    guide.warningText !== '' && (
      <NoticeBanner isWarning icon="alert-circle" title={firstSentence} text={remainder} />
    )
  );
}

export function GuideOverview(props: GuideOverviewProps): ReactNode {
  const { guide, organisation, loadedGuide, errorNotice } = props;
  const { member } = useSession();
  const progress = useProgress(guide.id);
  const isCached = useIsGuideCached(guide.id);
  const tint = useTopicTint(guide.topicId);
  const { columnWidth, factor } = useTextScale();
  useUsageEvent('guide_viewed', guide.id);

  const header = (
    <TintedHeader
      color={tint}
      overline={organisation.name}
      title={guide.title}
      detail={strings.common.guideLength(guide.stepCount, guide.minutes)}
      endImage={
        columnWidth >= MIN_WIDTH_FOR_THUMBNAIL * factor && (
          <GuideThumbnail step={loadedGuide?.steps[0]} />
        )
      }
    />
  );
  // Start waits for the whole guide, so that its warning cannot be skipped.
  const startButton = <StartButton guide={guide} disabled={loadedGuide === undefined} />;

  return (
    <ScreenLayout headerColor={tint} header={header} footer={startButton}>
      {errorNotice}
      <ScaledText>{guide.summary}</ScaledText>
      {loadedGuide && <GuideWarning guide={loadedGuide} />}
      <IndependenceNotice organisation={organisation} />
      {isProgressOutdated(guide, progress) && <GuideUpdatedNotice />}
      <PrerequisitesPanel
        guide={guide}
        prerequisiteGuideIds={loadedGuide?.prerequisiteGuideIds ?? []}
      />
      <GuideToolbar
        guide={guide}
        organisation={organisation}
        spokenText={getSpokenText(props)}
        saveLabel={strings.overview.save}
      />
      {member && loadedGuide && <MemberGuideButtons guide={loadedGuide} />}
      {loadedGuide && loadedGuide.helpText !== '' && <HelpPanel guide={loadedGuide} />}
      {progress?.state === 'in_progress' && <ProgressControls guide={guide} />}
      <IconText
        icon="calendar-outline"
        color="mutedText"
        text={
          guide.verifiedOn
            ? strings.overview.verifiedOn(guide.verifiedOn)
            : strings.overview.unverified
        }
      />
      {isCached && (
        <IconText icon="cloud-done-outline" color="success" text={strings.lists.cached} />
      )}
    </ScreenLayout>
  );
}
