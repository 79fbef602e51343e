import type english from '../en/notices';
import type { Translation } from '../translation';

export default {
  errors: {},
} satisfies Translation<typeof english>;
