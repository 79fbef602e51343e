import type { Subject } from '../subject';

export const exploreSubject: Subject = { routes() {} };
