import * as v from 'valibot';

import { blockSchema } from './blockSchema';
import {
  artworkNameSchema,
  iconNamesSchema,
  themeNameSchema,
  tileSchema,
  withLabelShorthand,
} from './valueSchemas';

const optionalStringSchema = v.optional(v.string());
const blocksSchema = v.optional(v.array(blockSchema), []);

const headerSchema = v.strictObject({
  title: optionalStringSchema,
  /** `true` draws the arrow alone; a string adds a label to it. */
  back: v.optional(v.union([v.literal(true), v.string()])),
  startLabel: optionalStringSchema,
  avatar: optionalStringSchema,
  icons: v.optional(iconNamesSchema, []),
  endLabel: optionalStringSchema,
});

const targetSchema = withLabelShorthand(
  v.pipe(
    v.strictObject({
      /** A fixed label, which the step's text must quote. */
      label: optionalStringSchema,
      /** Sample text, which differs on the user's screen and need not be quoted. */
      sample: optionalStringSchema,
      /** A control without text: an icon name, or a `data-control` value such as `slider`. */
      control: optionalStringSchema,
      /** The text of an enclosing element, for a target that occurs more than once. */
      within: optionalStringSchema,
    }),
    v.check(
      ({ label, sample, control }) => [label, sample, control].filter(Boolean).length === 1,
      'A target must have exactly one of label, sample and control',
    ),
  ),
);

/** Names the artwork `gesture-<name>`, which `.gesture.<name>` in styles/gestures.css positions. */
const gestureSchema = v.pipe(
  v.string(),
  v.check(
    (name) => v.is(artworkNameSchema, `gesture-${name}`),
    ({ input }) => `content/sources/artwork has no file "gesture-${input}.svg"`,
  ),
);

const appViewSchema = v.strictObject({
  theme: themeNameSchema,
  header: v.optional(headerSchema),
  body: blocksSchema,
  footer: blocksSchema,
});

const recentAppSchema = v.strictObject({ ...tileSchema.entries, view: appViewSchema });

export const screenSchema = v.strictObject({
  ...appViewSchema.entries,
  device: v.optional(v.picklist(['ios', 'android', 'android-buttons', 'samsung']), 'ios'),
  /** Draws the browser's address bar and toolbar. `null` overrides a default. */
  url: v.nullish(v.string()),
  /** Artwork names, drawn in order behind the blocks. */
  backdrop: v.optional(v.array(artworkNameSchema), []),
  overlay: v.optional(
    v.strictObject({ kind: v.picklist(['dialog', 'sheet', 'menu']), body: blocksSchema }),
  ),
  /** Three app switcher cards; the second is centred. */
  recentApps: v.optional(v.pipe(v.array(recentAppSchema), v.length(3))),
  gesture: v.optional(gestureSchema),
  /** The highlight is the bounding box of these elements. */
  mark: v.optional(v.array(targetSchema), []),
});

export type AppView = v.InferOutput<typeof appViewSchema>;
export type Header = v.InferOutput<typeof headerSchema>;
export type Screen = v.InferOutput<typeof screenSchema>;
export type Target = v.InferOutput<typeof targetSchema>;
