const REQUEST_TIMEOUT_MS = 10_000;

const { csrfTokenUrl } = document.getElementById('submit-status').dataset;
const loginLink = document.getElementById('login-link');

/** Returns the session's current token. Throws an Error for the editor if there is no session. */
export async function fetchCsrfToken() {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await fetch(csrfTokenUrl, { signal }).catch(() => Response.error());
  loginLink.hidden = !response.redirected;
  if (response.redirected) {
    throw new Error('You have been logged out. Keep this page open, log in, then try again.');
  }
  if (!response.ok) {
    throw new Error('The server did not answer. Keep this page open, and try again shortly.');
  }
  return (await response.json()).csrfToken;
}
