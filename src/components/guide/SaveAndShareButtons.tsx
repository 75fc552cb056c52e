import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDevice } from '../../hooks/useDevice';
import { useMemberGuideActions, useMemberGuides } from '../../hooks/useMemberGuides';
import { useSession } from '../../hooks/useSession';
import { strings } from '../../i18n/en';
import type { GuideEntry } from '../../utils/catalogueIndex';
import { buildGuideUrl } from '../../utils/guideLink';
import { ActionButton } from '../common/ActionButton';
import { AdaptiveRow } from '../common/AdaptiveRow';
import { showConfirmation } from '../common/ConfirmationToast';

interface SaveAndShareButtonsProps extends GuideEntry {
  saveLabel: string;
}

export function SaveAndShareButtons({
  guide,
  organisation,
  saveLabel,
}: SaveAndShareButtonsProps): ReactNode {
  const navigation = useAppNavigation();
  const device = useDevice();
  const { saveGuide, unsaveGuide } = useMemberGuideActions();
  const { member } = useSession();
  const isSaved = useMemberGuides().savedGuides.some((record) => record.guideId === guide.id);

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

  function shareGuide(): void {
    const url = buildGuideUrl(device.config.linkOrigin, guide.slug);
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
