import * as v from 'valibot';

import { BANKING_BLOCKS } from './blocks/banking';
import { CALL_BLOCKS } from './blocks/calls';
import { CAMERA_BLOCKS } from './blocks/camera';
import { DIAL_PAD_BLOCKS } from './blocks/dialPad';
import { FORM_BLOCKS } from './blocks/forms';
import { GRID_BLOCKS } from './blocks/grids';
import { LIST_BLOCKS } from './blocks/lists';
import { MESSAGING_BLOCKS } from './blocks/messaging';
import { SYSTEM_BLOCKS } from './blocks/system';
import { TEXT_BLOCKS } from './blocks/text';
import { TYPING_BLOCKS } from './blocks/typing';
import { WEBSITE_BLOCKS } from './blocks/websites';
import { html } from './templates/html';

const BLOCKS = {
  ...TEXT_BLOCKS,
  ...FORM_BLOCKS,
  ...LIST_BLOCKS,
  ...GRID_BLOCKS,
  ...TYPING_BLOCKS,
  ...BANKING_BLOCKS,
  ...CALL_BLOCKS,
  ...DIAL_PAD_BLOCKS,
  ...MESSAGING_BLOCKS,
  ...CAMERA_BLOCKS,
  ...SYSTEM_BLOCKS,
  ...WEBSITE_BLOCKS,
};

/** A block is a mapping with a single key, which names its type. The output is its markup. */
export const blockSchema = v.pipe(
  v.partial(v.strictObject(BLOCKS)),
  v.check((block) => Object.keys(block).length === 1, 'A block must have exactly one key'),
  v.transform((block) => html`${Object.values(block)}`),
);
