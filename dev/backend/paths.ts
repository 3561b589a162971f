import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Holds generated files. Git ignores it, and it is safe to delete while nothing runs. */
export const LOCAL_DIRECTORY = path.join(ROOT_DIRECTORY, '.local');
