import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { palette, radii, spacing, useColors } from '../../theme';
import { ScaledText } from './ScaledText';

export function usePanelStyle(): ViewStyle {
  const colors = useColors();
  return {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.panel,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 6px ${palette.shadow}`,
  };
}

interface SurfacePanelProps extends PropsWithChildren {
  title?: string;
}

export function SurfacePanel({ title, children }: SurfacePanelProps): ReactNode {
  return (
    <View style={usePanelStyle()}>
      {title !== undefined && (
        <ScaledText role="heading" variant="cardTitle">
          {title}
        </ScaledText>
      )}
      {children}
    </View>
  );
}
