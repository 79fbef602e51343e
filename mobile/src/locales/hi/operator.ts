import type english from '../en/operator';
import type { Translation } from '../translation';

export default {
  errors: {},
} satisfies Translation<typeof english>;
