import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGuideShare } from '../../hooks/useGuideShare';
import { useIsGuideSaved, useMemberGuideActions } from '../../hooks/useMemberGuides';
import { useSession } from '../../hooks/useSession';
import { useSpeech } from '../../hooks/useSpeech';
import { useTextScale } from '../../hooks/useTextScale';
import { strings } from '../../i18n/en';
import type { GuideEntry } from '../../utils/catalogueIndex';
import { ActionButton } from '../common/ActionButton';
import { AdaptiveRow } from '../common/AdaptiveRow';
import { showConfirmation } from '../common/ConfirmationToast';
import { SpeechButton } from '../step/SpeechButton';
import { SpeechStatus } from '../step/SpeechStatus';

interface GuideToolbarProps extends GuideEntry {
  spokenText: string;
  saveLabel: string;
}

export function GuideToolbar({
  guide,
  organisation,
  spokenText,
  saveLabel,
}: GuideToolbarProps): ReactNode {
  const navigation = useAppNavigation();
  const { member } = useSession();
  const { saveGuide, unsaveGuide } = useMemberGuideActions();
  const isSaved = useIsGuideSaved(guide.id);
  const speech = useSpeech(spokenText);
  const shareGuide = useGuideShare(guide.slug);
  const iconPosition = useTextScale().isStacked ? 'start' : 'top';

  function toggleSaved(): void {
    if (member === null) {
      navigation.navigate('SignIn', { intent: { action: 'save', slug: guide.slug } });
    } else if (isSaved) {
      unsaveGuide(guide.id);
      showConfirmation(strings.overview.unsaved);
    } else {
      saveGuide({ guide, organisation });
      showConfirmation(strings.overview.saved);
    }
  }

  return (
    <>
      <AdaptiveRow>
        <SpeechButton speech={speech} iconPosition={iconPosition} />
        <ActionButton
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          iconPosition={iconPosition}
          label={isSaved ? strings.overview.unsave : saveLabel}
          onPress={toggleSaved}
        />
        <ActionButton
          icon="share-outline"
          iconPosition={iconPosition}
          label={strings.overview.share}
          onPress={() => shareGuide(strings.overview.shareMessage(guide.title, organisation.name))}
        />
      </AdaptiveRow>
      <SpeechStatus speech={speech} />
    </>
  );
}
