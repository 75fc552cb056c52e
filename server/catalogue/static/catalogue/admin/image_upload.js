import { redactImage } from './redaction_dialog.js';
import { fetchCsrfToken } from './session.js';

// Each upload occupies a server thread that would otherwise answer the API.
const MAX_CONCURRENT_UPLOADS = 2;
const UPLOAD_TIMEOUT_MS = 60_000;

const activeRequests = new Set();

async function postImage(url, image) {
  const body = new FormData();
  body.set('image', image);
  body.set('csrfmiddlewaretoken', await fetchCsrfToken());
  const result = await fetch(url, {
    method: 'POST',
    body,
    signal: AbortSignal.timeout(UPLOAD_TIMEOUT_MS),
  })
    .then((response) => response.json())
    .catch(() => ({ detail: 'The upload did not finish.' }));
  if (result.detail) {
    throw new Error(result.detail);
  }
  return result;
}

async function limitConcurrency(sendRequest) {
  while (activeRequests.size >= MAX_CONCURRENT_UPLOADS) {
    // Waits for one request to end. Its failure is reported by its own caller.
    await Promise.allSettled([Promise.race(activeRequests)]);
  }
  const request = sendRequest().finally(() => activeRequests.delete(request));
  activeRequests.add(request);
  return request;
}

function setStatus(widget, { message = '', isBusy = false, onRetry = null }) {
  widget.ariaBusy = isBusy;
  widget.querySelector('input[type=file]').disabled = isBusy;
  widget.querySelector('.upload-status').textContent = message;
  Object.assign(widget.querySelector('.upload-retry'), { hidden: !onRetry, onclick: onRetry });
}

/** Uploads `image`, then stores its name in `widget` and dispatches `imageuploaded` on it. */
export async function uploadImage(widget, image) {
  setStatus(widget, { message: 'Uploading…', isBusy: true });
  try {
    const { name, url } = await limitConcurrency(() => postImage(widget.dataset.uploadUrl, image));
    widget.closest('form').elements.uploaded_image_names.value += ` ${name}`;
    widget.querySelector('input[type=hidden]').value = name;
    Object.assign(widget.querySelector('img'), { src: url, hidden: false });
    setStatus(widget, {});
    widget.dispatchEvent(new Event('imageuploaded', { bubbles: true }));
  } catch (error) {
    setStatus(widget, { message: error.message, onRetry: () => uploadImage(widget, image) });
  }
}

document.addEventListener('change', async ({ target }) => {
  const widget = target.closest('.image-upload');
  if (!widget || target.files.length === 0) {
    return;
  }
  const [file] = target.files;
  target.value = '';
  try {
    const image = await redactImage(file, file.name);
    if (image) {
      await uploadImage(widget, image);
    }
  } catch (error) {
    setStatus(widget, { message: error.message });
  }
});
