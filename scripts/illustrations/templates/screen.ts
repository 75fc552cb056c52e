import { renderTargetAttribute, renderTextButton } from '../blocks/forms';
import { renderToolbar } from '../blocks/lists';
import type { AppView, Header, Screen } from '../screenSchema';
import { renderArtwork, renderGlyph, renderIcon, renderIconButton } from './graphics';
import { html, type Markup } from './html';

type Device = Screen['device'];

/** The default browser on other Android phones has no bottom toolbar. */
const BROWSER_ICONS: Partial<Record<Device, string[]>> = {
  ios: ['chevron-back', 'chevron-forward', 'share-outline', 'book-outline', 'copy-outline'],
  samsung: [
    'chevron-back',
    'chevron-forward',
    'home-outline',
    'star-outline',
    'copy-outline',
    'menu-outline',
  ],
};
const DEVICE_CLASSES: Record<Device, string> = {
  ios: 'ios',
  android: 'android',
  'android-buttons': 'android',
  samsung: 'android samsung',
};
const NAVIGATION_ICONS = ['caret-back', 'ellipse', 'square'];
const STATUS_ICONS = ['cellular', 'wifi', 'battery-full'];

export function renderScreen(screen: Screen): Markup {
  const { theme, device, url, backdrop, overlay, recentApps, gesture } = screen;
  const browserIcons = BROWSER_ICONS[device];
  return html`<div class="screen ${DEVICE_CLASSES[device]} theme-${theme} ${url && 'website'}">
    ${backdrop.map((name) => html`<div class="backdrop ${name}">${renderArtwork(name)}</div>`)}
    ${renderStatusBar()} ${url && renderAddressBar(url)} ${renderAppView(screen, device)}
    ${url && browserIcons && renderToolbar(browserIcons)}
    ${recentApps && renderRecentApps(recentApps, device)} ${overlay && renderOverlay(overlay)}
    ${renderSystemNavigation(device)} ${gesture && renderGesture(gesture)}
  </div>`;
}

function renderAppView({ header, body, footer }: AppView, device: Device): Markup {
  return html`${header && renderHeader(header, device)}
    <main>${body}</main>
    ${footer.length > 0 && html`<footer>${footer}</footer>`}`;
}

function renderStatusBar(): Markup {
  return html`<div class="status-bar">
    <p>10:24</p>
    <div class="camera-cutout"></div>
    <div class="status-icons">${STATUS_ICONS.map(renderIcon)}</div>
  </div>`;
}

function renderAddressBar(url: string): Markup {
  return html`<div class="address-bar">
    <div class="address" data-control="address">
      ${renderIcon('lock-closed')}
      <p>${url}</p>
      ${renderIcon('refresh')}
    </div>
  </div>`;
}

function renderHeader(header: Header, device: Device): Markup {
  const { title, back, startLabel, avatar, icons, endLabel } = header;
  const backIcon = renderIcon(
    device === 'ios' || device === 'samsung' ? 'chevron-back' : 'arrow-back',
  );
  const backLabel = back === true ? undefined : back;
  return html`<header>
    <div class="header-start">
      ${back && html`<div class="back" ${renderTargetAttribute(backLabel, 'back')}>${backIcon}${backLabel}</div>`}
      ${startLabel && renderTextButton(startLabel)}
    </div>
    <div class="header-title">${avatar && html`<div class="avatar">${avatar}</div>`}${title}</div>
    <div class="header-end">
      ${icons.map(renderIconButton)}${endLabel && renderTextButton(endLabel)}
    </div>
  </header>`;
}

function renderOverlay({ kind, body }: NonNullable<Screen['overlay']>): Markup {
  return html`<div class="scrim"><div class="overlay ${kind}">${body}</div></div>`;
}

function renderRecentApps(apps: NonNullable<Screen['recentApps']>, device: Device): Markup {
  const cards = apps.map(
    (app) =>
      html`<div class="recent-app">
        <div class="recent-app-title">${renderGlyph(app)}${app.label}</div>
        <div class="screen theme-${app.view.theme}">${renderAppView(app.view, device)}</div>
        <div class="recent-app-target" data-label="${app.label}"></div>
      </div>`,
  );
  return html`<div class="recent-apps">${cards}</div>`;
}

function renderSystemNavigation(device: Device): Markup {
  switch (device) {
    case 'android-buttons':
      return html`<div class="navigation-bar">${NAVIGATION_ICONS.map(renderIconButton)}</div>`;
    case 'samsung':
      return html`<div class="navigation-bar">
        <div class="icon-button" data-control="recent-apps">${renderIcon('menu-outline')}</div>
        <div class="icon-button" data-control="home"><i class="icon"></i></div>
        <div class="icon-button" data-control="system-back">${renderIcon('chevron-back')}</div>
      </div>`;
    default:
      return html`<div class="home-indicator"></div>`;
  }
}

function renderGesture(gesture: NonNullable<Screen['gesture']>): Markup {
  return html`<div class="gesture ${gesture}" data-control="gesture">
    ${renderArtwork(`gesture-${gesture}`)}
  </div>`;
}
