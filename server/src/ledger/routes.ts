import type { Subject } from '../subject';

export const ledgerSubject: Subject = { routes() {} };
