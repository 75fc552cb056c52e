/**
 * Validates API records, both in responses and in device storage. A field that storage format version 1
 * lacks has a default, so that a record stored without it is still valid.
 */
import * as v from 'valibot';

import type * as api from './api';

type RecordSchema<ApiRecord> = v.GenericSchema<unknown, ApiRecord>;

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const stepIndexSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
const optionalTextSchema = v.optional(v.string(), '');

const organisationSchema = v.object({
  id: v.string(),
  name: v.string(),
  topicId: v.string(),
  logoUrl: v.string(),
  independenceNote: v.string(),
});

const guideSummarySchema = v.object({
  id: v.string(),
  slug: v.string(),
  title: v.string(),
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
  section: optionalTextSchema,
  sortOrder: v.optional(v.number(), 0),
  icon: optionalTextSchema,
});

const branchSchema = v.object({
  label: v.string(),
  stepIndex: v.nullable(stepIndexSchema),
  guideId: v.nullable(v.string()),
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
  branch: v.nullish(branchSchema, null),
});

const targetAppSchema = v.object({
  name: v.string(),
  androidPackage: v.string(),
  iosUrl: v.string(),
});

export const guideSchema: RecordSchema<api.Guide> = v.object({
  ...guideSummarySchema.entries,
  completionText: v.string(),
  warningText: optionalTextSchema,
  helpText: optionalTextSchema,
  helpPhoneNumber: optionalTextSchema,
  prerequisiteGuideIds: v.optional(v.array(v.string()), []),
  targetApp: v.nullish(targetAppSchema, null),
  organisation: organisationSchema,
  steps: v.array(stepSchema),
});

export const catalogueSchema: RecordSchema<api.Catalogue> = v.object({
  topics: v.array(
    v.object({ id: v.string(), name: v.string(), pictureUrl: v.string(), sortOrder: v.number() }),
  ),
  organisations: v.array(organisationSchema),
  guides: v.array(guideSummarySchema),
});

const guideRecordEntries = {
  guideId: v.string(),
  guideTitle: v.string(),
  organisationName: optionalTextSchema,
};

export const progressSchema: RecordSchema<api.Progress> = v.object({
  ...guideRecordEntries,
  guideVersion: v.number(),
  currentStep: stepIndexSchema,
  state: v.picklist(['in_progress', 'finished']),
  updatedAt: timestampSchema,
});

export const savedGuideSchema: RecordSchema<api.SavedGuide> = v.object({
  ...guideRecordEntries,
  savedAt: timestampSchema,
});

export const accountSettingsSchema = v.object({
  statsEnabled: v.boolean(),
  textBoost: v.picklist(['off', 'large', 'xlarge']),
  speechRate: v.picklist(['slow', 'normal']),
}) satisfies RecordSchema<api.AccountSettings>;

export const memberSchema: RecordSchema<api.Member> = v.object({
  ...accountSettingsSchema.entries,
  id: v.string(),
  phoneE164: v.string(),
  createdAt: timestampSchema,
  otherSessionCount: v.number(),
});

export const suggestionSchema: RecordSchema<api.GuideSuggestion> = v.object({
  guideId: v.string(),
  reason: v.string(),
  candidateGuideIds: v.array(v.string()),
  isOrganisationNamed: v.boolean(),
});

export const usageEventSchema: RecordSchema<api.UsageEvent> = v.object({
  name: v.picklist([
    'guide_viewed',
    'guide_started',
    'step_viewed',
    'explanation_opened',
    'screen_mismatch_reported',
    'guide_finished',
  ]),
  guideId: v.optional(v.string()),
  stepIndex: v.optional(stepIndexSchema),
  at: timestampSchema,
});

export const errorBodySchema: RecordSchema<api.ErrorBody> = v.object({
  // Any string is accepted, because a newer server can add codes.
  code: v.custom<api.ErrorBody['code']>((code) => typeof code === 'string'),
  detail: v.string(),
});
