import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { meQuery } from '@/api/endpoints/account';
import { replaceUser } from '@/stores/session';

/** Lets an approval or a suspension reach an open app, without a new sign-in. */
export function useAccountSync(): void {
  const { data: user } = useQuery(meQuery);
  useEffect(() => {
    if (user) replaceUser(user);
  }, [user]);
}
