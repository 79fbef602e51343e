import type english from '../en/settings';
import type { Translation } from '../translation';

export default {
  errors: {},
} satisfies Translation<typeof english>;
