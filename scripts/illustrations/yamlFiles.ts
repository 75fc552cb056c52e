import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';
import { parseDocument } from 'yaml';

/** Validates `value`. The error message starts with `location`. */
export function validateValue<Output>(
  schema: v.GenericSchema<unknown, Output>,
  value: unknown,
  location: string,
): Output {
  const result = v.safeParse(schema, value, { abortPipeEarly: true });
  if (!result.success) {
    throw new Error([`${location}:`, ...result.issues.map(formatIssue)].join('\n'));
  }
  return result.output;
}

export function readYamlFile<Output>(
  filePath: string,
  schema: v.GenericSchema<unknown, Output>,
): Output {
  const location = path.relative(process.cwd(), filePath);
  const document = parseDocument(readFileSync(filePath, 'utf8'));
  const [syntaxError] = document.errors;
  if (syntaxError !== undefined) {
    throw new Error(`${location}: ${syntaxError.message}`);
  }
  return validateValue(schema, document.toJS(), location);
}

function formatIssue(issue: v.GenericIssue): string {
  // Valibot reports an unknown key of a strict object as "Expected never".
  const message = issue.expected === 'never' ? 'Unknown key' : issue.message;
  return `  ${v.getDotPath(issue) ?? '(root)'}: ${message}`;
}
