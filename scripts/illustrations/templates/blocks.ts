import type { Block, BlockProps } from '../blockSchema';
import {
  renderButton,
  renderChoices,
  renderField,
  renderInputBar,
  renderPasscode,
  renderSlider,
  renderTextButton,
} from './formBlocks';
import { renderIconButton, renderTile } from './graphics';
import { html, type Markup } from './html';
import { renderAccount, renderBankCard, renderRow, renderSummary, renderTabs } from './listBlocks';
import { renderKeyboard, renderMessage, renderPhoto } from './phoneBlocks';
import { renderBullets, renderExpander, renderHero, renderLink, renderPanel } from './textBlocks';

type BlockType = keyof BlockProps;

const BLOCK_RENDERERS: { [Type in BlockType]: (props: BlockProps[Type]) => Markup } = {
  heading: (text) => html`<h1>${text}</h1>`,
  subheading: (text) => html`<h2>${text}</h2>`,
  text: (text) => html`<p class="paragraph">${text}</p>`,
  caption: (text) => html`<p class="caption">${text}</p>`,
  link: renderLink,
  expander: renderExpander,
  bullets: renderBullets,
  footerLinks: (labels) => renderGroup('footer-links', labels.map(renderLink)),
  hero: renderHero,
  panel: renderPanel,
  spacer: (height) => html`<div style="height: ${height}px"></div>`,

  button: renderButton,
  dialogButtons: (labels) => renderGroup('dialog-buttons', labels.map(renderTextButton)),
  field: renderField,
  fieldRow: (fields) => renderGroup('field-row', fields.map(renderField)),
  radios: (choices) => renderChoices('radio', choices),
  checkboxes: (choices) => renderChoices('checkbox', choices),
  slider: renderSlider,
  passcode: renderPasscode,
  search: (bar) => renderInputBar('search', bar),
  composer: (bar) => renderInputBar('composer', bar),

  list: (rows) => renderGroup('list', rows.map(renderRow)),
  summary: renderSummary,
  shortcuts: (tiles) => renderGroup('shortcuts', tiles.map(renderTile)),
  tabs: (tabs) => renderTabs('tabs', tabs),
  chips: (tabs) => renderTabs('chips', tabs),
  tabBar: (tabs) => renderTabs('tab-bar', tabs),
  account: renderAccount,
  bankCard: renderBankCard,

  apps: (tiles) => renderGroup('apps', tiles.map(renderTile)),
  dock: (tiles) => renderGroup('apps dock', tiles.map(renderTile)),
  keyboard: renderKeyboard,
  message: renderMessage,
  toolbar: (icons) => renderGroup('toolbar', icons.map(renderIconButton)),
  callButtons: (icons) => renderGroup('call-buttons', icons.map(renderIconButton)),
  photo: renderPhoto,
  photoGrid: (names) => renderGroup('photo-grid', names.map(renderPhoto)),
};

export function renderBlocks(blocks: Block[]): Markup[] {
  return blocks.flatMap((block) =>
    (Object.keys(block) as BlockType[]).map((type) => renderBlock(type, block[type])),
  );
}

function renderBlock<Type extends BlockType>(
  type: Type,
  props: BlockProps[Type] | undefined,
): Markup {
  return props === undefined ? html`` : BLOCK_RENDERERS[type](props);
}

function renderGroup(className: string, children: Markup[]): Markup {
  return html`<div class="${className}">${children}</div>`;
}
