import { trackDrag } from './drag.js';

const REDACTION_COLOR = '#3d485c';

const dialog = document.getElementById('redaction-dialog');
const undoButton = document.getElementById('redaction-undo');
const canvas = dialog.querySelector('canvas');
let bitmap = null;
/** Each is `{x, y, w, h}` in fractions of the image. */
let redactions = [];

function setRedactions(newRedactions) {
  redactions = newRedactions;
  undoButton.disabled = redactions.length === 0;
  const { width, height } = canvas;
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  context.fillStyle = REDACTION_COLOR;
  for (const { x, y, w, h } of redactions) {
    // Whole pixels, because a partly covered pixel keeps some of its colour.
    context.fillRect(...[x * width, y * height, w * width, h * height].map(Math.round));
  }
}

async function loadImage(file) {
  const { maxWidth, maxHeight, unsupportedFormatMessage } = dialog.dataset;
  try {
    bitmap = await createImageBitmap(file);
  } catch (cause) {
    throw new Error(`${file.name} could not be opened. ${unsupportedFormatMessage}`, { cause });
  }
  const scale = Math.min(1, maxWidth / bitmap.width, maxHeight / bitmap.height);
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  setRedactions([]);
}

/**
 * Lets the editor draw solid boxes on `file`. Returns the result as a PNG without the file's name
 * or metadata, or null if the editor cancels. Throws if the browser cannot decode `file`.
 */
export async function redactImage(file, caption) {
  await loadImage(file);
  document.getElementById('redaction-caption').textContent = caption;
  dialog.returnValue = '';
  dialog.showModal();
  canvas.parentElement.scrollTo(0, 0);
  await new Promise((resolve) => dialog.addEventListener('close', resolve, { once: true }));
  bitmap.close();
  return dialog.returnValue ? new Promise((resolve) => canvas.toBlob(resolve)) : null;
}

canvas.addEventListener('pointerdown', (event) => {
  const previousRedactions = redactions;
  trackDrag(event, canvas, (rect) => setRedactions([...previousRedactions, rect]));
});

undoButton.addEventListener('click', () => setRedactions(redactions.slice(0, -1)));

document.getElementById('redaction-confirm').addEventListener('click', (event) => {
  // The second click of a double-click would confirm the next image before the editor saw it.
  if (event.detail < 2) {
    dialog.close('confirmed');
  }
});

document.getElementById('redaction-cancel').addEventListener('click', () => dialog.close());
