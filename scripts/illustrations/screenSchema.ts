import { z } from 'zod';

import { blockSchema, tileSchema, withLabelShorthand } from './blockSchema';

/** Each has a `.theme-<name>` rule in styles/themes.css. */
const themeSchema = z.enum([
  'android',
  'barclays',
  'council',
  'dark',
  'fixmystreet',
  'google',
  'gov',
  'halifax',
  'hsbc',
  'ios',
  'ios-plain',
  'lloyds',
  'natwest',
  'nhs-web',
  'nhs-app',
  'paybyphone',
  'railcard',
  'tapalong',
  'tfl',
  'wallpaper',
  'whatsapp',
]);

const blocksSchema = z.array(blockSchema).default([]);

const headerSchema = z.strictObject({
  title: z.string().optional(),
  /** `true` draws the arrow alone; a string adds a label to it. */
  back: z.union([z.literal(true), z.string()]).optional(),
  startLabel: z.string().optional(),
  avatar: z.string().optional(),
  icons: z.array(z.string()).default([]),
  endLabel: z.string().optional(),
});

const targetSchema = withLabelShorthand(
  z
    .strictObject({
      /** A fixed label, which the step's text must quote. */
      label: z.string().optional(),
      /** Sample text, which differs on the user's screen and need not be quoted. */
      sample: z.string().optional(),
      /** A control without text: an icon name, or a `data-control` value such as `slider`. */
      control: z.string().optional(),
      /** The text of an enclosing element, for a target that occurs more than once. */
      within: z.string().optional(),
    })
    .refine(
      ({ label, sample, control }) => [label, sample, control].filter(Boolean).length === 1,
      'A target must have exactly one of label, sample and control',
    ),
);

const appViewSchema = z.strictObject({
  theme: themeSchema,
  header: headerSchema.optional(),
  body: blocksSchema,
  footer: blocksSchema,
});

export const screenSchema = appViewSchema.extend({
  device: z.enum(['ios', 'android', 'android-buttons']).default('ios'),
  /** Draws the browser's address bar and toolbar. `null` overrides a default. */
  url: z.string().nullish(),
  /** Artwork names, drawn in order behind the blocks. */
  backdrop: z.array(z.string()).default([]),
  overlay: z
    .strictObject({ kind: z.enum(['dialog', 'sheet', 'menu']), body: blocksSchema })
    .optional(),
  /** Three app switcher cards; the second is centred. */
  recentApps: z
    .array(tileSchema.extend({ view: appViewSchema }))
    .length(3)
    .optional(),
  gesture: z.enum(['up', 'sideways']).optional(),
  /** The highlight is the bounding box of these elements. */
  mark: z.array(targetSchema).default([]),
});

export type AppView = z.infer<typeof appViewSchema>;
export type Header = z.infer<typeof headerSchema>;
export type Screen = z.infer<typeof screenSchema>;
export type Target = z.infer<typeof targetSchema>;
