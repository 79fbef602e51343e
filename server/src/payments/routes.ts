import type { Subject } from '../subject';

export const paymentsSubject: Subject = { routes() {} };
