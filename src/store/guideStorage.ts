/** Each guide has its own key, because Android cannot read back a value over about 2 MB. */
import * as v from 'valibot';

import type { KeyValueStorage } from '../services/device/types';
import type { Guide } from '../types/api';
import { guideSchema } from './storedSchemas';

const KEY_PREFIX = 'guide:';
const FORMAT_VERSION = 1;

const storedGuideSchema = v.object({ version: v.literal(FORMAT_VERSION), guide: guideSchema });

/** Rejects if the value is absent or corrupt. */
export async function readStoredGuide(storage: KeyValueStorage, slug: string): Promise<Guide> {
  const value = await storage.getItem(KEY_PREFIX + slug);
  return v.parse(v.pipe(v.string(), v.parseJson(), storedGuideSchema), value).guide;
}

export function writeStoredGuide(storage: KeyValueStorage, guide: Guide): Promise<void> {
  return storage.setItem(
    KEY_PREFIX + guide.slug,
    JSON.stringify({ version: FORMAT_VERSION, guide }),
  );
}

export function deleteStoredGuide(storage: KeyValueStorage, slug: string): Promise<void> {
  return storage.removeItem(KEY_PREFIX + slug);
}

export async function listStoredSlugs(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
}
