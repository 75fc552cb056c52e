import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMemberGuides } from '../../hooks/useMemberGuides';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { strings } from '../../i18n/en';
import { saveGuide, unsaveGuide } from '../../store/actions/memberGuides';
import type { GuideReference } from '../../types/api';
import { ActionButton } from '../common/ActionButton';
import { AdaptiveRow } from '../common/AdaptiveRow';
import { showConfirmation } from '../common/ConfirmationToast';

interface SaveAndShareButtonsProps {
  guide: GuideReference;
  saveLabel: string;
}

export function SaveAndShareButtons({ guide, saveLabel }: SaveAndShareButtonsProps): ReactNode {
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const { member } = useSession();
  const isSaved = useMemberGuides().savedGuides.some((record) => record.guideId === guide.id);

  function toggleSaved(): void {
    if (member === null) {
      navigation.navigate('SignIn', { intent: { action: 'save', guide } });
    } else if (isSaved) {
      unsaveGuide(runtime, guide.id);
      showConfirmation(strings.overview.unsaved);
    } else {
      saveGuide(runtime, guide);
      showConfirmation(strings.overview.saved);
    }
  }

  function shareGuide(): void {
    const { device } = runtime;
    const url = `${device.config.linkOrigin}/g/${guide.slug}`;
    device
      .shareText(strings.overview.shareMessage(guide.title, url))
      .catch((error) => device.logError('Opening the share sheet failed', error));
  }

  return (
    <AdaptiveRow>
      <ActionButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? strings.overview.unsave : saveLabel}
        onPress={toggleSaved}
      />
      <ActionButton icon="share-outline" label={strings.overview.share} onPress={shareGuide} />
    </AdaptiveRow>
  );
}
