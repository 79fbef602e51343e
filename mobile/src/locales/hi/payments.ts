import type english from '../en/payments';
import type { Translation } from '../translation';

export default {
  errors: {},
} satisfies Translation<typeof english>;
