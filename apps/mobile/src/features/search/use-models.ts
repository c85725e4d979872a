import type { ModelCount } from '@aforesaid/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services';

/** Every conversation counts under one model or "Unknown", so only an empty archive has none. */
export function useModels(): UseQueryResult<ModelCount[]> {
  const { api } = useServices();
  return useQuery({ queryKey: ['models'], queryFn: () => api.listModels() });
}
