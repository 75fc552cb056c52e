import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseDocument } from 'yaml';
import { z } from 'zod';

/** Validates `value`. The error message starts with `location`. */
export function validateValue<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  location: string,
): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new Error(`${location}:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function readYamlFile<Output>(filePath: string, schema: z.ZodType<Output>): Output {
  const location = path.relative(process.cwd(), filePath);
  const document = parseDocument(readFileSync(filePath, 'utf8'));
  const [syntaxError] = document.errors;
  if (syntaxError !== undefined) {
    throw new Error(`${location}: ${syntaxError.message}`);
  }
  return validateValue(schema, document.toJS(), location);
}
