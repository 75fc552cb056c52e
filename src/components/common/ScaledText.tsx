import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useFontSize, useTextScale } from '../../hooks/useTextScale';
import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  LINE_HEIGHT_RATIO,
  type TextVariantName,
  textVariants,
  useColors,
} from '../../theme';
import { joinPhoneNumberGroups } from '../../utils/numbersInText';

interface ScaledTextProps extends TextProps {
  children: string;
  /** Shown in bold before `children`, in the same paragraph. */
  boldPrefix?: string;
  /** The text whose longest word limits the size. Defaults to the text shown. */
  sizingText?: string;
  variant?: TextVariantName;
  color?: ColorName;
  weight?: FontWeight;
  isCentred?: boolean;
}

/** Computes its own size, because Android's non-linear font scaling would cancel the boost. */
export function ScaledText({
  children,
  boldPrefix = '',
  sizingText,
  variant = 'body',
  color = 'text',
  weight,
  isCentred = false,
  style,
  ...textProps
}: ScaledTextProps): ReactNode {
  const colors = useColors();
  const { pixelRatio } = useTextScale();
  const fontSize = useFontSize(variant, sizingText ?? `${boldPrefix} ${children}`);
  const textStyle = {
    color: colors[color],
    fontFamily: fontFamilies[weight ?? textVariants[variant].weight],
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    minWidth: 0,
    textAlign: isCentred ? 'center' : 'left',
  } as const;
  return (
    <Text key={pixelRatio} allowFontScaling={false} style={[textStyle, style]} {...textProps}>
      {boldPrefix !== '' && <Text style={styles.bold}>{joinPhoneNumberGroups(boldPrefix)} </Text>}
      {joinPhoneNumberGroups(children)}
    </Text>
  );
}

const styles = StyleSheet.create({ bold: { fontFamily: fontFamilies.bold } });
