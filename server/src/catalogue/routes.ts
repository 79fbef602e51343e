import type { Subject } from '../subject';

export const catalogueSubject: Subject = { routes() {} };
