import * as v from 'valibot';

import type { Catalogue, Guide } from '../types/api';
import { catalogueSchema, guideSchema } from '../types/apiSchemas';
import { expectNoBody, type HttpClient } from './http.client';

export interface TaggedDocument<Body> {
  body: Body;
  etag: string;
}

/** Resolves to null if the document still has `etag`. */
function fetchIfChanged<Body>(
  http: HttpClient,
  url: string,
  etag: string,
  bodySchema: v.GenericSchema<unknown, Body>,
): Promise<TaggedDocument<Body> | null> {
  const documentSchema = v.pipe(
    v.object({
      status: v.literal(200),
      data: bodySchema,
      headers: v.object({ etag: v.optional(v.string(), '') }),
    }),
    v.transform(({ data, headers }) => ({ body: data, etag: headers.etag })),
  );
  const headers = etag ? { 'If-None-Match': etag } : {};
  return http({ url, headers }, v.union([expectNoBody(304), documentSchema]));
}

export function fetchCatalogue(
  http: HttpClient,
  etag: string,
): Promise<TaggedDocument<Catalogue> | null> {
  return fetchIfChanged(http, '/catalogue', etag, catalogueSchema);
}

export function fetchGuide(
  http: HttpClient,
  slug: string,
  etag: string,
): Promise<TaggedDocument<Guide> | null> {
  return fetchIfChanged(http, `/guides/${encodeURIComponent(slug)}`, etag, guideSchema);
}
