import type { CustomItem } from '@drone-pilot/domain/checklists/custom-item';
import type { LocalStore } from '../local-store';
import { customItems } from '../schema/custom-items';

/** Lists the custom items of every aircraft type, oldest first. */
export function listCustomItems(store: LocalStore): Promise<CustomItem[]> {
  return store.database.runQuery((executor) =>
    executor.select().from(customItems).orderBy(customItems.createdAt),
  );
}
