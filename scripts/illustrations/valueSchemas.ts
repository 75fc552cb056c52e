import { readdirSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { ARTWORK_DIRECTORY, ICONS_DIRECTORY, THEMES_DIRECTORY } from './constants';

export const textSchema = v.pipe(v.string(), v.nonEmpty());
export const colourSchema = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i));
export const percentSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(100));

/** An Ionicons name, such as `card-outline`. */
export const iconNameSchema = createFileNameSchema(ICONS_DIRECTORY, '.svg');
export const iconNamesSchema = v.array(iconNameSchema);
export const artworkNameSchema = createFileNameSchema(ARTWORK_DIRECTORY, '.svg');
export const themeNameSchema = createFileNameSchema(THEMES_DIRECTORY, '.css');

export const glyphSchema = v.strictObject({
  icon: v.optional(iconNameSchema),
  initials: v.optional(textSchema),
  colour: v.optional(colourSchema),
  background: v.optional(colourSchema),
});

export const tileSchema = v.strictObject({ ...glyphSchema.entries, label: textSchema });

export type Glyph = v.InferOutput<typeof glyphSchema>;
export type Tile = v.InferOutput<typeof tileSchema>;

/** Accepts a bare string as shorthand for `{ label: string }`. */
export function withLabelShorthand<Output>(
  schema: v.GenericSchema<unknown, Output>,
): v.GenericSchema<unknown, Output> {
  return v.pipe(
    v.unknown(),
    v.transform((value) => (typeof value === 'string' ? { label: value } : value)),
    schema,
  );
}

/** Accepts the name, without `extension`, of a file in `directory`. */
function createFileNameSchema(directory: string, extension: string): v.GenericSchema<string> {
  const fileNames = new Set(readdirSync(directory));
  const relativeDirectory = path.relative(process.cwd(), directory);
  return v.pipe(
    v.string(),
    v.check(
      (name) => fileNames.has(name + extension),
      ({ input }) => `${relativeDirectory} has no file "${input}${extension}"`,
    ),
  );
}
