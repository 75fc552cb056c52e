import type { ReactNode } from 'react';

import { strings } from '../../i18n/en';
import type { GuideProps } from '../../types/guideProps';
import { getHelpText } from '../../utils/guideText';
import { CallButton } from '../common/CallButton';
import { ScaledText } from '../common/ScaledText';
import { SurfacePanel } from '../common/SurfacePanel';

export function HelpPanel({ guide }: GuideProps): ReactNode {
  return (
    <SurfacePanel title={strings.help.anotherWay}>
      <ScaledText>{getHelpText(guide)}</ScaledText>
      {guide.helpPhoneNumber !== '' && <CallButton phoneNumber={guide.helpPhoneNumber} />}
    </SurfacePanel>
  );
}
