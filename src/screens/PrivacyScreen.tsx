import type { ReactNode } from 'react';

import { ScaledText } from '../components/common/ScaledText';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { SurfacePanel } from '../components/common/SurfacePanel';
import { StatisticsSwitch } from '../components/settings/StatisticsSwitch';
import { useDevice } from '../hooks/useDevice';
import { useOperator } from '../hooks/useOperator';
import { strings } from '../i18n/en';

export function PrivacyScreen(): ReactNode {
  const { linkOrigin } = useDevice().config;
  const operator = useOperator();
  return (
    <ScreenLayout>
      <ScreenTitle title={strings.privacy.title} />
      <StatisticsSwitch />
      {strings.privacy.sections.map(({ heading, paragraphs }) => (
        <SurfacePanel key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <ScaledText key={paragraph}>{paragraph}</ScaledText>
          ))}
        </SurfacePanel>
      ))}
      <SurfacePanel title={strings.privacy.operatorHeading}>
        <ScaledText selectable>
          {operator
            ? strings.privacy.operator(operator.name, operator.contact)
            : strings.privacy.operatorUnknown(`${linkOrigin}/privacy`)}
        </ScaledText>
      </SurfacePanel>
    </ScreenLayout>
  );
}
