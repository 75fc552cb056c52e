import { z } from 'zod';

const text = z.string().min(1);
const colour = z.string().regex(/^#[0-9a-f]{6}$/i);
const iconName = z.string().regex(/^[a-z-]+$/);

/** Accepts a bare string as shorthand for `{ label: string }`. */
export function withLabelShorthand<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema>> {
  return z.preprocess((value) => (typeof value === 'string' ? { label: value } : value), schema);
}

const glyphSchema = z.strictObject({
  icon: iconName.optional(),
  initials: text.optional(),
  colour: colour.optional(),
  background: colour.optional(),
});

export const tileSchema = glyphSchema.extend({ label: text });

const rowSchema = withLabelShorthand(
  tileSchema.extend({
    detail: text.optional(),
    value: text.optional(),
    button: text.optional(),
    switch: z.boolean().optional(),
    /** Replaces the default chevron. */
    endIcons: z.array(iconName).optional(),
    tone: z.enum(['accent', 'danger', 'unread']).optional(),
  }),
);

const fieldSchema = withLabelShorthand(
  z.strictObject({
    label: text.optional(),
    hint: text.optional(),
    value: text.optional(),
    endIcon: iconName.optional(),
    size: z.enum(['short', 'multiline']).optional(),
  }),
);

const choicesSchema = z.strictObject({ options: z.array(text), selected: text.optional() });

const tabsSchema = z.strictObject({
  items: z.array(withLabelShorthand(tileSchema)),
  selected: text.optional(),
});

const inputBarSchema = z.strictObject({
  value: text.optional(),
  placeholder: text.optional(),
  startIcons: z.array(iconName).default([]),
  innerIcons: z.array(iconName).default([]),
  submitIcon: iconName.optional(),
});

const blockPropsSchema = z.strictObject({
  heading: text,
  subheading: text,
  text,
  caption: text,
  link: text,
  expander: text,
  bullets: z.array(text),
  footerLinks: z.array(text),
  hero: tileSchema.extend({ detail: text.optional() }),
  panel: z.strictObject({
    tone: z.enum(['success', 'warning', 'info', 'plain']),
    title: text.optional(),
    text: text.optional(),
    entries: z.array(z.strictObject({ label: text, value: text })).default([]),
    link: text.optional(),
  }),
  /** Height in CSS pixels. */
  spacer: z.number().positive(),

  button: withLabelShorthand(
    z.strictObject({
      label: text,
      icon: iconName.optional(),
      variant: z.enum(['secondary', 'danger', 'upload']).optional(),
    }),
  ),
  dialogButtons: z.array(text),
  field: fieldSchema,
  fieldRow: z.array(fieldSchema),
  radios: choicesSchema,
  checkboxes: choicesSchema,
  slider: z.strictObject({
    label: text.optional(),
    scale: z.enum(['text', 'volume', 'stepper']),
    percent: z.number().min(0).max(100),
  }),
  /** One entry per character; an empty string is an unfilled position. */
  passcode: z.array(z.string()),
  search: inputBarSchema,
  composer: inputBarSchema,

  list: z.array(rowSchema),
  summary: z.array(z.strictObject({ label: text, value: text, link: text.optional() })),
  shortcuts: z.array(tileSchema),
  tabs: tabsSchema,
  chips: tabsSchema,
  tabBar: tabsSchema,
  account: z.strictObject({ label: text, balance: text, menuIcon: iconName.optional() }),
  bankCard: z.strictObject({ label: text, lastDigits: text, background: colour.optional() }),

  apps: z.array(tileSchema),
  dock: z.array(tileSchema),
  keyboard: z.enum(['letters', 'search', 'digits']),
  message: z.strictObject({
    text,
    isOutgoing: z.boolean().optional(),
    isSelected: z.boolean().optional(),
  }),
  toolbar: z.array(iconName),
  callButtons: z.array(iconName),
  /** Artwork names: files in content/sources/artwork, without the extension. */
  photo: text,
  photoGrid: z.array(text),
});

/** A block is a mapping with a single key, which names its type. */
export const blockSchema = blockPropsSchema
  .partial()
  .refine((block) => Object.keys(block).length === 1, 'A block must have exactly one key');

export type Block = z.infer<typeof blockSchema>;
export type BlockProps = z.infer<typeof blockPropsSchema>;
export type Glyph = z.infer<typeof glyphSchema>;
export type Tile = z.infer<typeof tileSchema>;
export type Row = z.infer<typeof rowSchema>;
