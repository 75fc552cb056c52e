import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TextScaleContext, useTextScale } from '../../hooks/useTextScale';
import type { Zoom } from '../../hooks/useZoom';
import { strings } from '../../i18n/en';
import { sizes, spacing } from '../../theme';
import { BOOST_FACTORS } from '../../utils/fontSize';
import { ActionButton } from '../common/ActionButton';

const PAN_BUTTONS = [
  { label: strings.zoom.panLeft, icon: 'arrow-back', direction: { x: -1, y: 0 } },
  { label: strings.zoom.panUp, icon: 'arrow-up', direction: { x: 0, y: -1 } },
  { label: strings.zoom.panDown, icon: 'arrow-down', direction: { x: 0, y: 1 } },
  { label: strings.zoom.panRight, icon: 'arrow-forward', direction: { x: 1, y: 0 } },
] as const;

// The row width, in points at a text scale of 1, that the labels need.
const UNSCALED_ROW_WIDTH = 295;
// In a shorter window a second row would leave no room for the image.
const MIN_HEIGHT_FOR_PAN_BUTTONS = 500;

interface ZoomControlsProps {
  zoom: Zoom;
}

/** The buttons that replace pinching and dragging. Their text is capped so the image stays large. */
export function ZoomControls({ zoom }: ZoomControlsProps): ReactNode {
  const textLayout = useTextScale();
  const { width, height } = useWindowDimensions();
  const systemScale = Math.min(
    textLayout.systemScale * BOOST_FACTORS[textLayout.textBoost],
    Math.min(width, sizes.maxContentWidth) / UNSCALED_ROW_WIDTH,
  );

  return (
    <TextScaleContext value={{ ...textLayout, systemScale, textBoost: 'off', hasDecoration: true }}>
      <View style={styles.row}>
        <ActionButton
          icon="remove"
          label={strings.zoom.zoomOut}
          disabled={!zoom.isZoomed}
          allowsRepeat
          onPress={zoom.zoomOut}
          style={styles.button}
        />
        <ActionButton
          icon="add"
          label={strings.zoom.zoomIn}
          disabled={!zoom.canZoomIn}
          allowsRepeat
          onPress={zoom.zoomIn}
          style={styles.button}
        />
      </View>
      {height >= MIN_HEIGHT_FOR_PAN_BUTTONS && (
        <View style={styles.row}>
          {PAN_BUTTONS.map(({ label, icon, direction }) => (
            <ActionButton
              key={label}
              icon={icon}
              iconPosition="top"
              label={label}
              disabled={!zoom.isZoomed}
              allowsRepeat
              onPress={() => zoom.panTowards(direction)}
              style={styles.button}
            />
          ))}
        </View>
      )}
    </TextScaleContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
