import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useImageUri } from '../../hooks/useImageUri';
import { useTextScale } from '../../hooks/useTextScale';
import { radii, useColors } from '../../theme';

interface OrganisationLogoProps {
  logoUrl: string;
}

export function OrganisationLogo({ logoUrl }: OrganisationLogoProps): ReactNode {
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
      style={[styles.logo, { backgroundColor: colors.tint }]}
    />
  );
}

const styles = StyleSheet.create({
  logo: { width: 56, height: 56, borderRadius: radii.control },
});
