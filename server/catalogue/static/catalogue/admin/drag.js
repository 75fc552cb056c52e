// In CSS pixels. A smaller movement is a click.
const MIN_DRAG_DISTANCE = 3;

function convertToFraction(offset, length) {
  return Math.round(Math.min(Math.max(offset / length, 0), 1) * 1000) / 1000;
}

function getPointerPosition(event, element) {
  const { left, top, width, height } = element.getBoundingClientRect();
  return {
    x: convertToFraction(event.clientX - left, width),
    y: convertToFraction(event.clientY - top, height),
  };
}

/** Calls `onChange` with the dragged `{x, y, w, h}`, in fractions of `element`, until release. */
export function trackDrag(pointerDownEvent, element, onChange) {
  const start = getPointerPosition(pointerDownEvent, element);
  element.setPointerCapture(pointerDownEvent.pointerId);
  element.onpointermove = (event) => {
    const end = getPointerPosition(event, element);
    const w = Math.abs(end.x - start.x);
    const h = Math.abs(end.y - start.y);
    if (Math.min(w * element.clientWidth, h * element.clientHeight) >= MIN_DRAG_DISTANCE) {
      onChange({ x: Math.min(start.x, end.x), y: Math.min(start.y, end.y), w, h });
    }
  };
  element.onlostpointercapture = () => {
    element.onpointermove = null;
  };
}
