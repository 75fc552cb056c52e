export type Migration = (storedValue: unknown) => unknown;

/** `migrations[0]` converts version 1 to 2, and so on, so appending one raises the version. */
export function getFormatVersion(migrations: Migration[]): number {
  return migrations.length + 1;
}

export async function migrateValue(
  storedValue: unknown,
  storedVersion: number,
  migrations: Migration[],
): Promise<unknown> {
  let value = storedValue;
  for (const migration of migrations.slice(storedVersion - 1)) {
    value = await migration(value);
  }
  return value;
}
