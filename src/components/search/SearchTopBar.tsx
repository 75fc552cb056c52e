import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTextScale } from '../../hooks/useTextScale';
import { strings } from '../../i18n/en';
import { ActionButton } from '../common/ActionButton';
import { BackPill } from '../common/BackPill';
import { TextScaleLimit } from '../common/TextScaleProvider';

// The column width at which both buttons fit on one line, at a text scale of 1.
const UNSCALED_WIDTHS = { withIcons: 300, withoutIcons: 230 };

export function SearchTopBar(): ReactNode {
  const navigation = useAppNavigation();
  const { isStacked } = useTextScale();
  return (
    <TextScaleLimit
      unscaledWidth={isStacked ? UNSCALED_WIDTHS.withoutIcons : UNSCALED_WIDTHS.withIcons}
      hasDecoration={!isStacked}
    >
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
