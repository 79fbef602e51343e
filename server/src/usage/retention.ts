import { USAGE_KEPT_DAYS } from '@fruit-auction/contract';
import { forgetAfterDays } from '../db/retention';
import { usageEvents } from '../db/schema/usage';

export const forgetOldUsage = forgetAfterDays(USAGE_KEPT_DAYS, 'usage events', usageEvents);
