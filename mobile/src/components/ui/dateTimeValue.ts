import type { FieldFrameProps } from './FieldFrame';

export interface DateTimeFieldProps extends FieldFrameProps {
  /** `datetime` holds an ISO instant; `date` holds a day such as `2027-01-06`. Both show IST. */
  mode?: 'datetime' | 'date';
  value: string | null | undefined;
  /** Gets an empty string when the field is cleared. */
  onChange: (value: string) => void;
  testID?: string;
}
