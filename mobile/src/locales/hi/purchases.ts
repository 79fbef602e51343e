import type english from '../en/purchases';
import type { Translation } from '../translation';

export default {
  errors: {},
} satisfies Translation<typeof english>;
