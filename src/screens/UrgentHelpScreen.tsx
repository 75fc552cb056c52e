import type { ReactNode } from 'react';

import { CallButton } from '../components/common/CallButton';
import { ScaledText } from '../components/common/ScaledText';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { SurfacePanel } from '../components/common/SurfacePanel';
import { strings } from '../i18n/en';

export function UrgentHelpScreen(): ReactNode {
  return (
    <ScreenLayout>
      <ScreenTitle title={strings.urgentHelp.title} />
      {Object.values(strings.urgentAdvice).map(({ serviceName, usage, phoneNumber }, index) => (
        <SurfacePanel key={phoneNumber} title={serviceName}>
          <ScaledText>{usage}</ScaledText>
          <CallButton variant={index === 0 ? 'primary' : 'secondary'} phoneNumber={phoneNumber} />
        </SurfacePanel>
      ))}
    </ScreenLayout>
  );
}
