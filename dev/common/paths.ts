import { resolve } from 'node:path';

export const ROOT_DIRECTORY = resolve(import.meta.dirname, '../..');
export const CONSOLE_PROJECT_DIRECTORY = resolve(ROOT_DIRECTORY, 'apps/web');
export const PREVIEW_PROJECT_DIRECTORY = resolve(ROOT_DIRECTORY, 'dev/mobile');
