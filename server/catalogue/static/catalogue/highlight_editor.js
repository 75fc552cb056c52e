const STYLE_PROPERTIES_BY_KEY = { x: 'left', y: 'top', w: 'width', h: 'height' };
// A smaller drag is a click, which must not replace the highlight.
const MIN_DRAG_FRACTION = 0.01;

const stepList = document.getElementById('step-list');
let activeDrag = null;

function getHighlightInput(step, key) {
  return step.querySelector(`[name$="-highlight_${key}"]`);
}

function drawHighlight(step) {
  const box = step.querySelector('.highlight-box');
  box.hidden = false;
  for (const [key, styleProperty] of Object.entries(STYLE_PROPERTIES_BY_KEY)) {
    const { value } = getHighlightInput(step, key);
    box.style[styleProperty] = `${value * 100}%`;
    box.hidden ||= value === '';
  }
}

/** `highlight` is `{x, y, w, h}` in fractions of the image, or null to clear it. */
function setHighlight(step, highlight) {
  for (const key of Object.keys(STYLE_PROPERTIES_BY_KEY)) {
    getHighlightInput(step, key).value = highlight ? highlight[key].toFixed(3) : '';
  }
  drawHighlight(step);
}

function convertToFraction(offset, length) {
  return Math.round(Math.min(Math.max(offset / length, 0), 1) * 1000) / 1000;
}

function getPointerPosition(event, frame) {
  const { left, top, width, height } = frame.getBoundingClientRect();
  return {
    x: convertToFraction(event.clientX - left, width),
    y: convertToFraction(event.clientY - top, height),
  };
}

stepList.addEventListener('pointerdown', (event) => {
  const frame = event.target.closest('.image-frame');
  if (frame) {
    frame.setPointerCapture(event.pointerId);
    activeDrag = { frame, start: getPointerPosition(event, frame) };
  }
});

stepList.addEventListener('pointermove', (event) => {
  if (!activeDrag) {
    return;
  }
  const { frame, start } = activeDrag;
  const end = getPointerPosition(event, frame);
  const highlight = {
    x: Math.min(start.x, end.x),
    y: Math.min(start.y, end.y),
    w: Math.abs(end.x - start.x),
    h: Math.abs(end.y - start.y),
  };
  if (Math.min(highlight.w, highlight.h) >= MIN_DRAG_FRACTION) {
    setHighlight(frame.closest('.step'), highlight);
  }
});

stepList.addEventListener('lostpointercapture', () => {
  activeDrag = null;
});

stepList.addEventListener('click', ({ target }) => {
  if ('clearHighlight' in target.dataset) {
    setHighlight(target.closest('.step'), null);
  }
});

stepList.addEventListener('input', ({ target }) => drawHighlight(target.closest('.step')));

[...stepList.children].forEach(drawHighlight);
