import type { User } from '@fruit-auction/contract';

type Audience = 'visitor' | 'newcomer' | User['role'];

const homes: Record<Audience, string> = {
  visitor: '/sign-in',
  newcomer: '/profile-setup',
  buyer: '/catalogue',
  operator: '/operator/sessions',
  admin: '/admin/buyers',
};

/** By the first folder under `app/`. Any other folder is open to every role. */
const folderOwners: Record<string, Audience> = {
  '(auth)': 'visitor',
  '(setup)': 'newcomer',
  '(buyer)': 'buyer',
  operator: 'operator',
  admin: 'admin',
};

function audienceOf(user: User | undefined): Audience {
  if (!user) return 'visitor';
  return user.role === 'buyer' && !user.profile ? 'newcomer' : user.role;
}

export function homeOf(user: User | undefined): string {
  return homes[audienceOf(user)];
}

/** Signed in and, for a buyer, past Profile setup. */
export function hasEntered(user: User | undefined): boolean {
  return !['visitor', 'newcomer'].includes(audienceOf(user));
}

export function mayOpen(user: User | undefined, routeName: string): boolean {
  if (routeName === 'index') return false;
  const owner = folderOwners[routeName.split('/')[0] ?? ''];
  return owner ? owner === audienceOf(user) : hasEntered(user);
}
