import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsGuideCached } from '../../hooks/useGuide';
import { useGuidePrint } from '../../hooks/useGuidePrint';
import { useSubmission } from '../../hooks/useSubmission';
import { strings } from '../../i18n/en';
import { spacing } from '../../theme';
import type { GuideProps } from '../../types/guideProps';
import { ActionButton } from '../common/ActionButton';
import { AdaptiveRow } from '../common/AdaptiveRow';
import { ErrorMessage } from '../common/ErrorMessage';

/** The other ways to see a guide's steps, which are for members only. */
export function MemberGuideButtons({ guide }: GuideProps): ReactNode {
  const navigation = useAppNavigation();
  const isCached = useIsGuideCached(guide.id);
  const printGuide = useGuidePrint(guide);
  const { isPending, failure, runSubmission } = useSubmission();
  const [wasPrintPressed, setWasPrintPressed] = useState(false);

  function handlePrintPress(): void {
    setWasPrintPressed(true);
    if (isCached) {
      void runSubmission(printGuide);
    }
  }

  return (
    <>
      <AdaptiveRow>
        <ActionButton
          icon="list"
          label={strings.overview.allSteps}
          aria-label={strings.overview.allStepsLabel}
          onPress={() => navigation.navigate('AllSteps', { slug: guide.slug })}
          style={styles.button}
        />
        <ActionButton
          icon="print-outline"
          label={strings.print.button}
          isBusy={isPending}
          onPress={handlePrintPress}
          style={styles.button}
        />
      </AdaptiveRow>
      {wasPrintPressed && !isCached && <ErrorMessage message={strings.print.imagesMissing} />}
      {failure && <ErrorMessage message={strings.print.failed} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.xs } });
