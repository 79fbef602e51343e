import { fileURLToPath } from 'node:url';

// This file and the bundle both sit one folder below server/.
const fromServer = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromServer('migrations');
export const WEB_BUILD_DIR = fromServer('../mobile/dist');
