import { useQuery } from '@tanstack/react-query';
import { creditQuery } from '@/api/endpoints/auction';
import { useUser } from '@/stores/session';

/** The buyer's limit, outstanding, held and available amounts. Staff have none. */
export function useCredit() {
  return useQuery({ ...creditQuery, enabled: useUser().role === 'buyer' });
}
