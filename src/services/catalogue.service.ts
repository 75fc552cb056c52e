import type { Catalogue, Guide } from '../types/api';
import type { HttpClient } from './http.client';

export interface TaggedDocument<Body> {
  body: Body;
  etag: string;
}

/** Resolves to null if the document still has `etag`. */
async function fetchIfChanged<Body>(
  http: HttpClient,
  url: string,
  etag: string,
): Promise<TaggedDocument<Body> | null> {
  const response = await http<Body>({
    url,
    headers: etag ? { 'If-None-Match': etag } : {},
    validateStatus: (status) => status === 200 || status === 304,
  });
  return response.status === 304
    ? null
    : { body: response.data, etag: response.headers.etag ?? '' };
}

export function fetchCatalogue(
  http: HttpClient,
  etag: string,
): Promise<TaggedDocument<Catalogue> | null> {
  return fetchIfChanged(http, '/catalogue', etag);
}

export function fetchGuide(
  http: HttpClient,
  slug: string,
  etag: string,
): Promise<TaggedDocument<Guide> | null> {
  return fetchIfChanged(http, `/guides/${encodeURIComponent(slug)}`, etag);
}
