import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../components/common/ActionButton';
import { BackPill } from '../components/common/BackPill';
import { ScaledText } from '../components/common/ScaledText';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { SurfacePanel } from '../components/common/SurfacePanel';
import { CompletionBadge } from '../components/guide/CompletionBadge';
import { FeedbackPanel } from '../components/guide/FeedbackPanel';
import { GuideStatusLayout } from '../components/guide/GuideStatusLayout';
import { GuideToolbar } from '../components/guide/GuideToolbar';
import { GuideChangeNotice } from '../components/step/GuideChangeNotice';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useDependentGuide } from '../hooks/useDependentGuide';
import { useGuide, useLoadedGuide } from '../hooks/useGuide';
import { useMemberGuideActions } from '../hooks/useMemberGuides';
import { strings } from '../i18n/en';
import type { GuideProps } from '../types/guideProps';
import type { ScreenProps } from '../types/navigation';

interface GuideCompletionProps extends GuideProps {
  isWithdrawn: boolean;
}

function GuideCompletion({ guide, isWithdrawn }: GuideCompletionProps): ReactNode {
  const navigation = useAppNavigation();
  const { moveToStep } = useMemberGuideActions();
  const dependentGuide = useDependentGuide(guide.id);

  function reopenLastStep(): void {
    moveToStep(guide, guide.stepCount);
    navigation.replace('Step', { slug: guide.slug });
  }

  function openOverview(slug: string): void {
    navigation.reset({ routes: [{ name: 'Home' }, { name: 'GuideOverview', params: { slug } }] });
  }

  return (
    <ScreenLayout
      topBar={<BackPill onPress={reopenLastStep} />}
      footer={
        <ActionButton
          variant="primary"
          label={strings.done.home}
          onPress={() => navigation.popTo('Home')}
        />
      }
    >
      <CompletionBadge />
      <View>
        <ScreenTitle title={strings.done.title} isCentred />
        <ScaledText color="mutedText" isCentred>
          {guide.title}
        </ScaledText>
      </View>
      <SurfacePanel>
        <ScaledText>{guide.completionText}</ScaledText>
        {dependentGuide && (
          <ActionButton
            variant="selected"
            label={strings.done.returnToGuide(dependentGuide.title)}
            onPress={() => openOverview(dependentGuide.slug)}
          />
        )}
      </SurfacePanel>
      {isWithdrawn ? (
        <GuideChangeNotice slug={guide.slug} change="withdrawn" />
      ) : (
        <GuideToolbar
          guide={guide}
          organisation={guide.organisation}
          spokenText={`${strings.done.title}. ${guide.completionText}`}
          saveLabel={strings.done.save}
        />
      )}
      <FeedbackPanel guide={guide} />
    </ScreenLayout>
  );
}

export function DoneScreen({ route }: ScreenProps<'Done'>): ReactNode {
  const request = useGuide(route.params.slug);
  // On the first render this is still the copy that Step showed.
  const [finishedGuide] = useState(useLoadedGuide(route.params.slug));
  const guide = finishedGuide ?? request.guide;
  return guide ? (
    <GuideCompletion guide={guide} isWithdrawn={request.isUnavailable ?? false} />
  ) : (
    <GuideStatusLayout {...request} />
  );
}
