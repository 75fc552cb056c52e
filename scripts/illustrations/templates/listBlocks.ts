import type { BlockProps, Row } from '../blockSchema';
import { renderGlyph, renderIcon, renderIconButton } from './graphics';
import { html, type Markup } from './html';
import { renderLink } from './textBlocks';

export function renderRow(row: Row): Markup {
  return html`<div class="row ${row.tone}" data-label="${row.label}">
    ${renderGlyph(row)}
    <div class="row-text">
      <p class="row-label">${row.label}</p>
      ${row.detail && html`<p class="detail">${row.detail}</p>`}
    </div>
    ${row.value && html`<p class="detail">${row.value}</p>`} ${renderRowAccessory(row)}
  </div>`;
}

function renderRowAccessory(row: Row): Markup {
  if (row.switch !== undefined) {
    return html`<div class="switch ${row.switch && 'checked'}" data-control="switch"></div>`;
  }
  if (row.button !== undefined) {
    return html`<div class="row-button" data-label="${row.button}">${row.button}</div>`;
  }
  if (row.endIcons !== undefined) {
    return html`<div class="row-icons">${row.endIcons.map(renderIconButton)}</div>`;
  }
  return html`<div class="chevron">${renderIcon('chevron-forward')}</div>`;
}

export function renderSummary(entries: BlockProps['summary']): Markup {
  const rows = entries.map(
    ({ label, value, link }) =>
      html`<div class="row" data-label="${label}">
        <div class="row-text">
          <p class="detail">${label}</p>
          <p class="summary-value">${value}</p>
        </div>
        ${link && renderLink(link)}
      </div>`,
  );
  return html`<div class="list">${rows}</div>`;
}

export function renderTabs(
  kind: 'tabs' | 'chips' | 'tab-bar',
  { items, selected }: BlockProps['tabs'],
): Markup {
  const tabs = items.map(
    ({ label, icon }) =>
      html`<div class="tab ${label === selected && 'selected'}" data-label="${label}">
        ${icon && renderIcon(icon)}${label}
      </div>`,
  );
  return html`<div class="${kind}">${tabs}</div>`;
}

export function renderAccount({ label, balance, menuIcon }: BlockProps['account']): Markup {
  return html`<div class="account" data-label="${label}">
    <div class="row-text">
      <h2>${label}</h2>
      <p class="balance">${balance}</p>
      <p class="detail">Available balance</p>
    </div>
    ${renderIconButton(menuIcon ?? 'chevron-forward')}
  </div>`;
}

export function renderBankCard({ label, lastDigits, background }: BlockProps['bankCard']): Markup {
  const style = background && `background-color: ${background}`;
  return html`<div class="bank-card" data-label="${label}" style="${style}">
    <h2>${label}</h2>
    <div class="card-chip">${renderIcon('wifi')}</div>
    <p class="card-number">•••• •••• •••• ${lastDigits}</p>
    <small>MRS J TAYLOR</small>
  </div>`;
}
