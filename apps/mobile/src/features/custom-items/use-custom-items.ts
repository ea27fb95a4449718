import type { CustomItem } from '@drone-pilot/domain/checklists/custom-item';
import { listCustomItems } from '@drone-pilot/local-store/repositories/custom-item-repository';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../session/local-queries';

export function useCustomItems(): UseQueryResult<CustomItem[]> {
  return useLocalQuery(['customItem'], ['custom-items'], listCustomItems);
}
