import * as v from 'valibot';

import { html, type Markup } from '../templates/html';

type BlockSchema = v.GenericSchema<unknown, Markup>;

/** Returns a schema that validates a block's props and outputs its markup. */
export function defineBlock<Props>(
  propsSchema: v.GenericSchema<unknown, Props>,
  renderProps: (props: Props) => Markup,
): BlockSchema {
  return v.pipe(propsSchema, v.transform(renderProps));
}

/** Defines a block whose props are a list of items, drawn in one element with `className`. */
export function defineGroupBlock<Item>(
  className: string,
  itemSchema: v.GenericSchema<unknown, Item>,
  renderItem: (item: Item) => Markup,
): BlockSchema {
  return defineBlock(
    v.array(itemSchema),
    (items) => html`<div class="${className}">${items.map(renderItem)}</div>`,
  );
}
