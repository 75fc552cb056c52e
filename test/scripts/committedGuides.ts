import path from 'node:path';

import * as v from 'valibot';

import { GUIDES_DIRECTORY } from '../../scripts/illustrations/constants';
import { listGuideSlugs } from '../../scripts/illustrations/guideFiles';
import { readYamlFile } from '../../scripts/illustrations/yamlFiles';

const optionalTextSchema = v.optional(v.string(), '');
const optionalListSchema = v.optional(v.array(v.string()), []);

const stepSchema = v.object({
  text: v.string(),
  altText: v.string(),
  image: v.string(),
  highlight: v.optional(v.object({ h: v.number() })),
  linkUrl: v.optional(v.string()),
  branch: v.optional(v.object({ label: v.string(), guide: v.optional(v.string()) })),
});

const guideSchema = v.object({
  title: v.string(),
  organisation: v.string(),
  platform: v.optional(v.string(), 'any'),
  section: optionalTextSchema,
  icon: optionalTextSchema,
  targetApp: v.optional(v.string()),
  summary: v.string(),
  warningText: optionalTextSchema,
  helpText: optionalTextSchema,
  helpPhoneNumber: optionalTextSchema,
  prerequisites: optionalListSchema,
  prerequisiteGuides: optionalListSchema,
  completionText: v.string(),
  exampleQueries: optionalListSchema,
  counterexampleQueries: optionalListSchema,
  steps: v.array(stepSchema),
});

export type CommittedGuide = v.InferOutput<typeof guideSchema> & { slug: string };

/** Reads the fields of every content/guides/<slug>/guide.yaml that the content tests check. */
export function loadCommittedGuides(): CommittedGuide[] {
  return listGuideSlugs().map((slug) => ({
    slug,
    ...readYamlFile(path.join(GUIDES_DIRECTORY, slug, 'guide.yaml'), guideSchema),
  }));
}
