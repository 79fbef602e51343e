import type { Subject } from '../subject';

export const pushSubject: Subject = { routes() {} };
