export const roles = ['buyer', 'operator', 'admin'] as const;
export type Role = (typeof roles)[number];

export const buyerStatuses = ['pending', 'approved', 'suspended'] as const;
export type BuyerStatus = (typeof buyerStatuses)[number];

export const sessionStatuses = ['scheduled', 'live', 'closed'] as const;
export type SessionStatus = (typeof sessionStatuses)[number];

export const tradedGrades = ['A', 'B', 'C'] as const;
export const grades = [...tradedGrades, 'rejected'] as const;
export type Grade = (typeof grades)[number];

export const sizes = ['S', 'M', 'L', 'XL'] as const;
export type Size = (typeof sizes)[number];

export const lotStatuses = ['draft', 'live', 'sold', 'unsold', 'withdrawn'] as const;
export type LotStatus = (typeof lotStatuses)[number];

export const photoLabels = [
  'stack',
  'open_crate',
  'lower_layer',
  'cut_fruit',
  'size_reference',
  'defects',
] as const;
export type PhotoLabel = (typeof photoLabels)[number];

export const dispatchStatuses = ['awaiting', 'dispatched'] as const;
export type DispatchStatus = (typeof dispatchStatuses)[number];

export const entryKinds = ['purchase', 'payment', 'adjustment'] as const;
export type EntryKind = (typeof entryKinds)[number];

export const paymentMethods = ['online', 'cash', 'bank'] as const;

export const paymentStatuses = ['initiated', 'succeeded', 'failed', 'refunded'] as const;
export type PaymentStatus = (typeof paymentStatuses)[number];

export const languages = ['en', 'hi'] as const;
export type Language = (typeof languages)[number];

/** Each group is one toggle in Settings. */
export const alertGroups = ['outbid', 'results', 'watched', 'dispatch', 'account'] as const;
export type AlertGroup = (typeof alertGroups)[number];
