import type english from '../en/catalogue';
import type { Translation } from '../translation';

export default {
  errors: {},
} satisfies Translation<typeof english>;
