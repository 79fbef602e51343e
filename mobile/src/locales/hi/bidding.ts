import type english from '../en/bidding';
import type { Translation } from '../translation';

export default {
  errors: {},
} satisfies Translation<typeof english>;
