/** Run-time checks for API records read back from the device, typed against the generated types. */
import * as v from 'valibot';

import type * as api from '../types/api';

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const stepIndexSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

const organisationSchema = v.object({
  id: v.string(),
  name: v.string(),
  topicId: v.string(),
  logoUrl: v.string(),
  independenceNote: v.string(),
});

export const guideReferenceSchema = v.object({
  id: v.string(),
  slug: v.string(),
  title: v.string(),
});

const guideSummarySchema = v.object({
  ...guideReferenceSchema.entries,
  status: v.literal('published'),
  version: v.number(),
  verifiedOn: v.nullable(v.string()),
  platform: v.picklist(['any', 'ios', 'android']),
  topicId: v.string(),
  organisationId: v.string(),
  summary: v.string(),
  prerequisites: v.array(v.string()),
  keywords: v.array(v.string()),
  stepCount: v.number(),
  minutes: v.number(),
  updatedAt: v.string(),
});

const stepSchema = v.object({
  id: v.string(),
  guideId: v.string(),
  index: stepIndexSchema,
  text: v.string(),
  altText: v.string(),
  imageUrl: v.string(),
  imageAlt: v.string(),
  imageWidth: v.number(),
  imageHeight: v.number(),
  imageKind: v.picklist(['screenshot', 'illustration']),
  highlight: v.nullable(v.object({ x: v.number(), y: v.number(), w: v.number(), h: v.number() })),
  passwordWarning: v.boolean(),
  linkUrl: v.nullable(v.string()),
});

export const guideSchema: v.GenericSchema<api.Guide> = v.object({
  ...guideSummarySchema.entries,
  completionText: v.string(),
  organisation: organisationSchema,
  steps: v.array(stepSchema),
});

export const catalogueSchema: v.GenericSchema<api.Catalogue> = v.object({
  topics: v.array(
    v.object({ id: v.string(), name: v.string(), pictureUrl: v.string(), sortOrder: v.number() }),
  ),
  organisations: v.array(organisationSchema),
  guides: v.array(guideSummarySchema),
});

export const progressSchema: v.GenericSchema<api.Progress> = v.object({
  guideId: v.string(),
  guideTitle: v.string(),
  guideVersion: v.number(),
  currentStep: stepIndexSchema,
  state: v.picklist(['in_progress', 'finished']),
  updatedAt: timestampSchema,
});

export const savedGuideSchema: v.GenericSchema<api.SavedGuide> = v.object({
  guideId: v.string(),
  guideTitle: v.string(),
  savedAt: timestampSchema,
});

export const settingsSchema = v.object({
  statsEnabled: v.boolean(),
  textBoost: v.picklist(['off', 'large', 'xlarge']),
  speechRate: v.picklist(['slow', 'normal']),
}) satisfies v.GenericSchema<api.Settings>;

export const usageEventSchema: v.GenericSchema<api.UsageEvent> = v.object({
  // The server validates the name, and a rejected event is dropped.
  name: v.custom<api.UsageEvent['name']>((name) => typeof name === 'string'),
  guideId: v.optional(v.string()),
  stepIndex: v.optional(stepIndexSchema),
  at: timestampSchema,
});
