import type { Subject } from '../subject';

export const usageSubject: Subject = { routes() {} };
