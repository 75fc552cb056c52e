import type { ReactNode } from 'react';

import { ActionButton } from '../components/common/ActionButton';
import { ScaledText } from '../components/common/ScaledText';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { SurfacePanel } from '../components/common/SurfacePanel';
import { CompletionBadge } from '../components/guide/CompletionBadge';
import { FeedbackPanel } from '../components/guide/FeedbackPanel';
import { GuideStatusLayout } from '../components/guide/GuideStatusLayout';
import { SaveAndShareButtons } from '../components/guide/SaveAndShareButtons';
import { useGuide } from '../hooks/useGuide';
import { strings } from '../i18n/en';
import type { ScreenProps } from '../types/navigation';

export function DoneScreen({ navigation, route }: ScreenProps<'Done'>): ReactNode {
  const request = useGuide(route.params.slug);
  const { guide } = request;
  if (guide === undefined) {
    return <GuideStatusLayout {...request} />;
  }
  const homeButton = (
    <ActionButton
      variant="primary"
      label={strings.done.home}
      onPress={() => navigation.popTo('Home')}
    />
  );
  return (
    <ScreenLayout topBar={null} footer={homeButton}>
      <CompletionBadge />
      <ScreenTitle title={strings.done.title} isCentred />
      <ScaledText variant="label" weight="regular" isCentred>
        {guide.title}
      </ScaledText>
      <SurfacePanel>
        <ScaledText>{guide.completionText}</ScaledText>
      </SurfacePanel>
      <SaveAndShareButtons
        guide={guide}
        organisation={guide.organisation}
        saveLabel={strings.done.save}
      />
      <FeedbackPanel guideId={guide.id} />
    </ScreenLayout>
  );
}
