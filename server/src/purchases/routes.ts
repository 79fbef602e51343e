import type { Subject } from '../subject';

export const purchasesSubject: Subject = { routes() {} };
