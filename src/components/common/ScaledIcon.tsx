import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useFontSize, useTextScale } from '../../hooks/useTextScale';
import { type ColorName, useColors } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export function isIconName(name: string): name is IconName {
  return Object.hasOwn(Ionicons.glyphMap, name);
}

const ICON_SIZE_RATIO = 1.25;

interface ScaledIconProps {
  name: IconName;
  color?: ColorName;
  /** A fixed size. Without one the icon follows the text, and is omitted when that is very large. */
  size?: number;
}

export function ScaledIcon({ name, color = 'text', size }: ScaledIconProps): ReactNode {
  const colors = useColors();
  const labelSize = useFontSize('label');
  const { hasDecoration, pixelRatio } = useTextScale();
  if (size === undefined && !hasDecoration) {
    return null;
  }
  const iconSize = size ?? Math.round(labelSize * ICON_SIZE_RATIO);
  return (
    <Ionicons key={pixelRatio} aria-hidden name={name} size={iconSize} color={colors[color]} />
  );
}
