// CSS pixels kept visible above and below the highlight.
const HIGHLIGHT_MARGIN = 14;

/**
 * Returns the width to draw `image` at, and its `y` relative to `viewport`. This is the rule of
 * the app's `computeImageRect`: the whole highlight is visible, with as much as fits above it.
 */
export function computeImageCrop(image, highlight, viewport) {
  const highlightHeight = (highlight?.h ?? 0) * image.height;
  const highlightBottom = (highlight?.y ?? 0) * image.height + highlightHeight;
  const scale = Math.min(
    viewport.width / image.width,
    (viewport.height - 2 * HIGHLIGHT_MARGIN) / highlightHeight,
  );
  const width = image.width * scale;
  const overflowHeight = image.height * scale - viewport.height;
  if (overflowHeight < 0) {
    return { width, y: -overflowHeight / 2 };
  }
  const topOffset = highlightBottom * scale + HIGHLIGHT_MARGIN - viewport.height;
  return { width, y: -Math.min(Math.max(topOffset, 0), overflowHeight) };
}
