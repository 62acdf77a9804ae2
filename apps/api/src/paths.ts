import { resolve } from 'node:path';

// This file runs from src/ or, bundled, from dist/: both are one level below the workspace.
const WORKSPACE_DIRECTORY = resolve(import.meta.dirname, '..');

export const MIGRATIONS_DIRECTORY = resolve(WORKSPACE_DIRECTORY, 'migrations');
export const CONSOLE_DIRECTORY = resolve(WORKSPACE_DIRECTORY, '../web/out');
