import type english from '../en/explore';
import type { Translation } from '../translation';

export default {
  errors: {},
} satisfies Translation<typeof english>;
