import type { ReactNode } from 'react';
import { Circle, Svg } from 'react-native-svg';

import { palette } from '../../theme';

const RING_RADIUS = 20;
const ARC_LENGTH = (2 * Math.PI * RING_RADIUS) / 3;
const ARC_GAP = 9;

export function BrandMark(): ReactNode {
  return (
    <Svg aria-hidden width={44} height={44} viewBox="-22 -22 44 44">
      <Circle
        r={RING_RADIUS}
        fill="none"
        stroke={palette.gold}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray={[ARC_LENGTH - ARC_GAP, ARC_GAP]}
        transform="rotate(-77)"
      />
      <Circle r={9} fill={palette.cream} />
    </Svg>
  );
}
