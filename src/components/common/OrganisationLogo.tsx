import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { useImageUri } from '../../hooks/useImageUri';
import { useTextScale } from '../../hooks/useTextScale';
import { useColors } from '../../theme';

interface OrganisationLogoProps {
  logoUrl: string;
  size?: number;
}

export function OrganisationLogo({ logoUrl, size = 56 }: OrganisationLogoProps): ReactNode {
  const colors = useColors();
  const uri = useImageUri(logoUrl);
  const { hasDecoration } = useTextScale();
  if (!hasDecoration) {
    return null;
  }
  return (
    <Image
      accessibilityLabel=""
      source={uri}
      contentFit="contain"
      style={{ width: size, height: size, borderRadius: size / 4, backgroundColor: colors.tint }}
    />
  );
}
