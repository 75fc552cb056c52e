export function buildGuideUrl(linkOrigin: string, slug: string): string {
  return `${linkOrigin}/g/${slug}`;
}

/** Ignores letter case, and anything after the slug, such as the full stop of a sentence. */
export function parseGuideSlug(urlOrPath: string): string | undefined {
  return /(?:^|\/)g\/([\w-]*[a-z0-9])/.exec(urlOrPath.toLowerCase())?.[1];
}
