import type { Subject } from '../subject';

export const adminSubject: Subject = { routes() {} };
