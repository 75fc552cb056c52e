/** Throws for other content that arrives with status 200, such as a maintenance page. */
export function assertWebp(bytes: Uint8Array, url: string): void {
  if (String.fromCharCode(...bytes.subarray(8, 12)) !== 'WEBP') {
    throw new Error(`The response from url=${url} is not a WebP image`);
  }
}
