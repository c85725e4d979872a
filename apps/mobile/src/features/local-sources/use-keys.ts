import type { ApiKey } from '@aforesaid/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services';

export function useKeys(): UseQueryResult<ApiKey[]> {
  const { api } = useServices();
  // Never fresh: every push moves a key's last use.
  return useQuery({ queryKey: ['keys'], queryFn: () => api.listKeys(), staleTime: 0 });
}
