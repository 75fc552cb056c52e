import type { Operator } from '../types/api';
import type { HttpClient } from './http.client';

export async function fetchOperator(http: HttpClient): Promise<Operator> {
  return (await http<Operator>({ url: '/operator' })).data;
}
