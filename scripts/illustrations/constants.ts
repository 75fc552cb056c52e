import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

export const ASSETS_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'assets');
export const CONTENT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'content');
export const GUIDES_DIRECTORY = path.join(CONTENT_DIRECTORY, 'guides');
export const SOURCES_DIRECTORY = path.join(CONTENT_DIRECTORY, 'sources');
export const ARTWORK_DIRECTORY = path.join(SOURCES_DIRECTORY, 'artwork');
export const STYLES_DIRECTORY = path.join(__dirname, 'styles');
export const THEMES_DIRECTORY = path.join(STYLES_DIRECTORY, 'themes');
// The package's `exports` omits the SVG files, which are beside its entry point.
export const ICONS_DIRECTORY = path.join(path.dirname(require.resolve('ionicons')), 'svg');

/** In CSS pixels. Must match `.screen` in styles/frame.css. */
export const SCREEN_SIZE = { width: 390, height: 844 };
