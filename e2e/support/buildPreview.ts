import { PREVIEW_ORIGIN } from './origins';

/** Metro builds the bundle on its first request, which must not count against a test's timeout. */
export default async function buildPreview() {
  const html = await (await fetch(PREVIEW_ORIGIN)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  const response = await fetch(PREVIEW_ORIGIN + bundlePath);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`The preview bundle failed to build: ${body}`);
  }
}
