import { trackDrag } from './drag.js';

const STYLE_PROPERTIES_BY_KEY = { x: 'left', y: 'top', w: 'width', h: 'height' };

const stepList = document.getElementById('step-list');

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

stepList.addEventListener('pointerdown', (event) => {
  const frame = event.target.closest('.image-frame');
  if (frame) {
    trackDrag(event, frame, (rect) => setHighlight(frame.closest('.step'), rect));
  }
});

// The highlight's position describes the previous image.
stepList.addEventListener('imageuploaded', ({ target }) => {
  setHighlight(target.closest('.step'), null);
});

stepList.addEventListener('click', ({ target }) => {
  if ('clearHighlight' in target.dataset) {
    setHighlight(target.closest('.step'), null);
  }
});

stepList.addEventListener('input', ({ target }) => drawHighlight(target.closest('.step')));

[...stepList.children].forEach(drawHighlight);
