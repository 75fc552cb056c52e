/** Keeps the page open until its form can be saved, and posts the form only once. */
import { fetchCsrfToken } from './session.js';

// A stopped navigation fires no event, so submitting is allowed again after this time.
const SUBMIT_TIMEOUT_MS = 30_000;
const PENDING_UPLOAD_SELECTOR = '.image-upload[aria-busy=true]:not(.is-deleted *)';

const statusElement = document.getElementById('submit-status');
const form = statusElement.closest('form');
let initialValues = '';
/** One of 'editing', 'checking' (the session) and 'submitted'. */
let state = 'editing';

function serializeValues() {
  const values = new URLSearchParams(new FormData(form));
  values.sort();
  return values.toString();
}

function hasUnsavedChanges() {
  return (
    serializeValues() !== initialValues ||
    form.querySelector(`.errornote, ${PENDING_UPLOAD_SELECTOR}`) !== null
  );
}

async function submitForm(submitButton) {
  const pendingUpload = form.querySelector(PENDING_UPLOAD_SELECTOR);
  if (pendingUpload) {
    pendingUpload.scrollIntoView({ block: 'center' });
    throw new Error('A picture is still uploading. Save again when it appears.');
  }
  state = 'checking';
  form.elements.csrfmiddlewaretoken.value = await fetchCsrfToken();
  // form.submit() omits the pressed button, whose name tells the admin which page to show next.
  document.getElementById('submit-action').name = submitButton.name;
  state = 'submitted';
  form.submit();
  setTimeout(resumeEditing, SUBMIT_TIMEOUT_MS);
}

function resumeEditing() {
  state = 'editing';
}

form.addEventListener('submit', async (event) => {
  event.preventDefault();
  if (state !== 'editing') {
    return;
  }
  statusElement.textContent = '';
  try {
    await submitForm(event.submitter);
  } catch (error) {
    statusElement.textContent = error.message;
    resumeEditing();
  }
});

window.addEventListener('beforeunload', (event) => {
  if (state !== 'submitted' && hasUnsavedChanges()) {
    event.preventDefault();
  }
});

window.addEventListener('pagehide', resumeEditing);

// Fires after every module has run, and so after step_list.js has filled in its fields.
document.addEventListener('DOMContentLoaded', () => {
  initialValues = serializeValues();
});

// Otherwise Back and Reload restore values by field name, and a name may now be another step's.
form.autocomplete = 'off';
