import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { strings } from '../../i18n/en';
import { ActionButton } from '../common/ActionButton';
import { BackPill } from '../common/BackPill';
import { TextScaleLimit } from '../common/TextScaleProvider';

// The column width at which both buttons fit on one line, at a text scale of 1.
const UNSCALED_WIDTH = 300;

export function SearchTopBar(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <TextScaleLimit unscaledWidth={UNSCALED_WIDTH}>
      <BackPill />
      <ActionButton
        variant="warningPill"
        icon="call-outline"
        label={strings.urgentHelp.title}
        onPress={() => navigation.navigate('UrgentHelp')}
      />
    </TextScaleLimit>
  );
}
