import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Zoom } from '../../hooks/useZoom';
import { strings } from '../../i18n/en';
import { spacing } from '../../theme';
import { ActionButton } from '../common/ActionButton';
import { TextScaleLimit } from '../common/TextScaleProvider';

const PAN_BUTTONS = [
  { label: strings.zoom.panLeft, icon: 'arrow-back', direction: { x: -1, y: 0 } },
  { label: strings.zoom.panUp, icon: 'arrow-up', direction: { x: 0, y: -1 } },
  { label: strings.zoom.panDown, icon: 'arrow-down', direction: { x: 0, y: 1 } },
  { label: strings.zoom.panRight, icon: 'arrow-forward', direction: { x: 1, y: 0 } },
] as const;

// The row width, in points at a text scale of 1, that the labels need.
const UNSCALED_ROW_WIDTH = 295;
// In a shorter window a second row would leave no room for the image.
const MIN_HEIGHT_FOR_TWO_ROWS = 500;
const MIN_WIDTH_FOR_FULL_ROW = 540;

interface ZoomControlsProps {
  zoom: Zoom;
}

/** The buttons that replace pinching and dragging. Their text is capped so the image stays large. */
export function ZoomControls({ zoom }: ZoomControlsProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const hasTwoRows = height >= MIN_HEIGHT_FOR_TWO_ROWS;
  const hasOneFullRow = !hasTwoRows && width >= MIN_WIDTH_FOR_FULL_ROW;

  const scaleButtons = [
    {
      label: strings.zoom.zoomOut,
      icon: 'remove',
      disabled: !zoom.isZoomed,
      onPress: zoom.zoomOut,
    },
    { label: strings.zoom.zoomIn, icon: 'add', disabled: !zoom.canZoomIn, onPress: zoom.zoomIn },
  ] as const;
  const panButtons = PAN_BUTTONS.map(({ label, icon, direction }) => (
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
  ));

  return (
    <TextScaleLimit unscaledWidth={hasOneFullRow ? MIN_WIDTH_FOR_FULL_ROW : UNSCALED_ROW_WIDTH}>
      <View style={styles.row}>
        {scaleButtons.map((buttonProps) => (
          <ActionButton
            key={buttonProps.label}
            {...buttonProps}
            iconPosition={hasOneFullRow ? 'top' : 'start'}
            allowsRepeat
            style={styles.button}
          />
        ))}
        {hasOneFullRow && panButtons}
      </View>
      {hasTwoRows && <View style={styles.row}>{panButtons}</View>}
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: 0 },
});
