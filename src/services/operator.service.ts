import * as v from 'valibot';

import type { Operator } from '../types/api';
import { expectBody, type HttpClient } from './http.client';

export function fetchOperator(http: HttpClient): Promise<Operator> {
  return http(
    { url: '/operator' },
    expectBody(v.object({ name: v.string(), contact: v.string() })),
  );
}
