import type { Subject } from '../subject';

export const marketSubject: Subject = { routes() {} };
