import { useMemo, useState } from 'react';
import type { ResponseFilter } from '../responses/filters';

export interface ResponseFilters {
  filters: readonly ResponseFilter[];
  isFilterApplied: (filter: ResponseFilter) => boolean;
  /** Replaces the filter that has the same key. */
  applyFilter: (filter: ResponseFilter) => void;
  toggleFilter: (filter: ResponseFilter) => void;
  removeFilter: (key: string) => void;
  clearFilters: () => void;
}

export function useResponseFilters(): ResponseFilters {
  const [filters, setFilters] = useState<readonly ResponseFilter[]>([]);
  return useMemo(() => {
    const omitFilter = (key: string): ResponseFilter[] =>
      filters.filter(filter => filter.key !== key);
    const isFilterApplied = ({ key }: ResponseFilter): boolean =>
      filters.some(filter => filter.key === key);
    return {
      filters,
      isFilterApplied,
      applyFilter: filter => setFilters([filter, ...omitFilter(filter.key)]),
      toggleFilter: filter =>
        setFilters(
          isFilterApplied(filter)
            ? omitFilter(filter.key)
            : [filter, ...filters],
        ),
      removeFilter: key => setFilters(omitFilter(key)),
      clearFilters: () => setFilters([]),
    };
  }, [filters]);
}
