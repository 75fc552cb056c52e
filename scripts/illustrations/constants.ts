import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

export const ASSETS_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'assets');
export const CONTENT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'content');
export const GUIDES_DIRECTORY = path.join(CONTENT_DIRECTORY, 'guides');
export const SOURCES_DIRECTORY = path.join(CONTENT_DIRECTORY, 'sources');

/** In CSS pixels. Must match `.screen` in styles/frame.css. */
export const SCREEN_SIZE = { width: 390, height: 844 };
