import type english from '../en/admin';
import type { Translation } from '../translation';

export default {
  errors: {},
} satisfies Translation<typeof english>;
