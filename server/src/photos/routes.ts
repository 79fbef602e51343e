import type { Subject } from '../subject';

export const photosSubject: Subject = { routes() {} };
