import * as v from 'valibot';

import { renderArtwork } from '../templates/graphics';
import { html, type Markup } from '../templates/html';
import { artworkNameSchema, textSchema } from '../valueSchemas';
import { defineBlock } from './defineBlock';
import { renderLink } from './text';

const statusTagSchema = v.strictObject({
  label: textSchema,
  tone: v.picklist(['success', 'neutral']),
});

const directoryEntrySchema = v.strictObject({
  caption: textSchema,
  name: textSchema,
  text: textSchema,
  link: v.optional(textSchema),
});

const tableSchema = v.strictObject({
  headings: v.array(v.string()),
  rows: v.array(v.array(v.string())),
});

export const WEBSITE_BLOCKS = {
  statusTag: defineBlock(statusTagSchema, renderStatusTag),
  directoryEntry: defineBlock(directoryEntrySchema, renderDirectoryEntry),
  table: defineBlock(tableSchema, renderTable),
  symbols: defineBlock(v.array(artworkNameSchema), renderSymbols),
};

function renderStatusTag({ label, tone }: v.InferOutput<typeof statusTagSchema>): Markup {
  return html`<p class="website-tag ${tone}" data-label="${label}">${label}</p>`;
}

function renderDirectoryEntry(entry: v.InferOutput<typeof directoryEntrySchema>): Markup {
  return html`<div class="website-directory-entry">
    <p class="caption">${entry.caption}</p>
    <h2>${renderLink(entry.name)}</h2>
    <p>${entry.text}</p>
    ${entry.link && renderLink(entry.link)}
  </div>`;
}

function renderTable({ headings, rows }: v.InferOutput<typeof tableSchema>): Markup {
  return html`<table class="website-table" data-control="table">
    ${[headings, ...rows].map(renderTableRow)}
  </table>`;
}

function renderTableRow(cells: string[]): Markup {
  return html`<tr>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}

function renderSymbols(artworkNames: string[]): Markup {
  return html`<div class="website-symbols" data-control="symbols">
    ${artworkNames.map(renderArtwork)}
  </div>`;
}
