import path from 'node:path';

import * as v from 'valibot';

import { CONTENT_DIRECTORY, SOURCES_DIRECTORY } from './constants';
import { colourSchema, iconNameSchema, textSchema } from './valueSchemas';
import { readYamlFile } from './yamlFiles';

/** Only the fields that the renderer reads. The server's importer validates the rest. */
const organisationSchema = v.object({ slug: v.string(), topic: v.string(), logo: v.string() });

const logoGlyphSchema = v.union([
  v.strictObject({ icon: iconNameSchema, background: colourSchema }),
  v.strictObject({ initials: v.pipe(textSchema, v.maxLength(3)), background: colourSchema }),
]);

export type LogoGlyph = v.InferOutput<typeof logoGlyphSchema>;
export type Organisation = v.InferOutput<typeof organisationSchema> & { glyph: LogoGlyph };

/** Joins organisations.yaml with sources/logos.yaml. */
export function loadOrganisations(): Organisation[] {
  const { organisations } = readYamlFile(
    path.join(CONTENT_DIRECTORY, 'organisations.yaml'),
    v.object({ organisations: v.array(organisationSchema) }),
  );
  const glyphs = readYamlFile(
    path.join(SOURCES_DIRECTORY, 'logos.yaml'),
    v.record(v.string(), logoGlyphSchema),
  );
  return organisations.map((organisation) => {
    const glyph = glyphs[organisation.slug];
    if (glyph === undefined) {
      throw new Error(
        `content/sources/logos.yaml has no entry for organisation "${organisation.slug}"`,
      );
    }
    return { ...organisation, glyph };
  });
}
