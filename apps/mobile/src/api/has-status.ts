import { ApiError } from '@aforesaid/contract';

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}
