import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { useDevice } from '../../hooks/useDevice';
import { palette } from '../../theme';
import type { PhoneKind } from '../../types/phoneKind';

const PHONE_WIDTH = 116;
const FIGURE_HEIGHT = 84;

/** Draws the bottom edge of a phone. The origin of `children` is the centre of its Home control. */
function PhoneBottom({ children }: PropsWithChildren): ReactNode {
  return (
    <Svg aria-hidden width={PHONE_WIDTH} height={FIGURE_HEIGHT}>
      <Path
        d="M3 0 V61 a20 20 0 0 0 20 20 H93 a20 20 0 0 0 20 -20 V0"
        fill={palette.white}
        stroke={palette.navyLight}
        strokeWidth={5}
      />
      <G
        transform="translate(58 56)"
        stroke={palette.ink}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      >
        {children}
      </G>
    </Svg>
  );
}

const HOME_BUTTONS: Record<PhoneKind, ReactNode> = {
  iphone: <Circle r={11} />,
  android: (
    <>
      <Path d="M-30 -6 L-40 0 L-30 6 Z M30 -5 h10 v10 h-10 Z" />
      <Circle r={7} />
    </>
  ),
  samsung: (
    <>
      <Path d="M-41 -6 v12 M-35 -6 v12 M-29 -6 v12 M38 -6 L32 0 L38 6" />
      <Rect x={-7} y={-7} width={14} height={14} rx={5} />
    </>
  ),
};

/** Draws the two ways to the home screen on the device's kind of phone: a swipe and a button. */
export function HomeGestureFigure(): ReactNode {
  const { phoneKind } = useDevice();
  return (
    <View style={styles.row}>
      <PhoneBottom>
        <Path d="M-22 15 H22" strokeWidth={4} />
        <Path d="M0 -44 L18 -22 H8 V6 H-8 V-22 H-18 Z" fill={palette.gold} />
      </PhoneBottom>
      <PhoneBottom>
        <Circle r={18} fill={palette.gold} strokeWidth={2} />
        {HOME_BUTTONS[phoneKind]}
      </PhoneBottom>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', justifyContent: 'space-evenly' } });
