import type { User } from '@fruit-auction/contract';

/** What the user signs in with: `+91 98765 43210`, or the e-mail address. */
export function contactOf({ phone, email }: Pick<User, 'phone' | 'email'>): string {
  return phone?.replace(/^(\+91)(\d{5})/, '$1 $2 ') ?? email ?? '';
}
