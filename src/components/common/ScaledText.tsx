import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useFontSize } from '../../hooks/useTextScale';
import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  LINE_HEIGHT_RATIO,
  type TextVariantName,
  textVariants,
  useColors,
} from '../../theme';

interface ScaledTextProps extends TextProps {
  variant?: TextVariantName;
  color?: ColorName;
  weight?: FontWeight;
  isCentred?: boolean;
}

/** Computes its own size, because Android's non-linear font scaling would cancel the boost. */
export function ScaledText({
  variant = 'body',
  color = 'text',
  weight,
  isCentred = false,
  style,
  ...textProps
}: ScaledTextProps): ReactNode {
  const colors = useColors();
  const fontSize = useFontSize(variant);
  const textStyle = {
    color: colors[color],
    fontFamily: fontFamilies[weight ?? textVariants[variant].weight],
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    minWidth: 0,
    textAlign: isCentred ? 'center' : 'left',
  } as const;
  return <Text allowFontScaling={false} style={[textStyle, style]} {...textProps} />;
}
