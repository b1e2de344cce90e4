import path from 'node:path';

// This module runs from server/src or, bundled, from server/dist: both are one level below the workspace.
const SERVER_DIRECTORY = path.dirname(import.meta.dirname);

export const MIGRATIONS_DIRECTORY = path.join(SERVER_DIRECTORY, 'migrations');
export const WEB_BUILD_DIRECTORY = path.join(SERVER_DIRECTORY, '../web/dist');
export const STATIC_DIRECTORY = path.join(SERVER_DIRECTORY, 'static');
