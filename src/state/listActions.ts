import { mayAddList } from '@/domain/entitlement';
import { UNSTAMPED, nextSortOrder, type List } from '@/domain/records';

import { editContext, save } from './changeStore';
import { catalog, database, newId } from './database';
import { usePro } from './proStore';

/** The new list's id, or null where it takes Pro. */
export function addList(name: string): string | null {
  const sortOrder = nextSortOrder(catalog.live.list.values());
  const list: List = { kind: 'list', id: newId(), ...UNSTAMPED, name, sortOrder, createdAt: editContext().now };
  return mayAddList(catalog, usePro.getState().isPro) && save([list]) ? list.id : null;
}

export const renameList = (list: List, name: string): boolean => save([{ ...list, name }]);

export async function countTasksIn(list: List): Promise<number> {
  await database.loadHistory();
  return [...catalog.live.task.values()].filter((task) => task.listId === list.id).length;
}
