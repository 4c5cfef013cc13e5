import { useQuery } from '@tanstack/react-query';
import { useAccount } from 'context/AccountContext';

/** `queryName` is a key of createPreloadedQueries's result. */
export function usePreloadedData(queryName) {
  return useQuery(useAccount().queries[queryName]).data;
}

export function useCurrentDate() {
  return usePreloadedData('currentDate');
}
