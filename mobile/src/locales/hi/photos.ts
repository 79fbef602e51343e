import type english from '../en/photos';
import type { Translation } from '../translation';

export default {
  errors: {},
} satisfies Translation<typeof english>;
