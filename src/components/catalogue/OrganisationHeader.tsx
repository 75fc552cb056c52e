import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { OrganisationLogo } from '../common/OrganisationLogo';
import { ScaledText } from '../common/ScaledText';

interface OrganisationHeaderProps extends PropsWithChildren {
  logoUrl: string;
  detail: string;
}

export function OrganisationHeader({
  logoUrl,
  detail,
  children,
}: OrganisationHeaderProps): ReactNode {
  return (
    <View style={styles.row}>
      <OrganisationLogo logoUrl={logoUrl} />
      <View style={styles.text}>
        {children}
        <ScaledText variant="detail" color="mutedText">
          {detail}
        </ScaledText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
