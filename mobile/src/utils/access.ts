import type { User } from '@fruit-auction/contract';

type Standing = 'visitor' | 'newcomer' | User['role'];

const homes: Record<Standing, string> = {
  visitor: '/sign-in',
  newcomer: '/profile-setup',
  buyer: '/catalogue',
  operator: '/operator/sessions',
  admin: '/admin/buyers',
};

/** By the first folder under `app/`. Any other folder is open to every role. */
const folderOwners: Record<string, Standing> = {
  '(auth)': 'visitor',
  '(setup)': 'newcomer',
  '(buyer)': 'buyer',
  operator: 'operator',
  admin: 'admin',
};

function standingOf(user: User | undefined): Standing {
  if (!user) return 'visitor';
  return user.role === 'buyer' && !user.profile ? 'newcomer' : user.role;
}

export function homeOf(user: User | undefined): string {
  return homes[standingOf(user)];
}

export function mayOpen(user: User | undefined, routeName: string): boolean {
  if (routeName === 'index') return false;
  const standing = standingOf(user);
  const owner = folderOwners[routeName.split('/')[0] ?? ''];
  return owner ? owner === standing : standing !== 'visitor' && standing !== 'newcomer';
}
