import type { ImportRecord } from '@aforesaid/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services';

export function useImports(): UseQueryResult<ImportRecord[]> {
  const { api } = useServices();
  // Never fresh: pushes and other devices change the counts that the delete dialog quotes.
  return useQuery({ queryKey: ['imports'], queryFn: () => api.listImports(), staleTime: 0 });
}
