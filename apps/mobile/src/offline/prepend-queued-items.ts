interface PagedData<Item> {
  pages: { items: Item[] }[];
}

/**
 * Returns a list's `data` with `queuedItems` in front, also when nothing is cached. After a lost response a record is
 * in both; the queued version is the newer one.
 */
export function prependQueuedItems<Item extends { id: string }, QueuedItem extends { id: string }>(
  data: PagedData<Item> | undefined,
  queuedItems: QueuedItem[],
): PagedData<Item | QueuedItem> | undefined {
  if (queuedItems.length === 0) {
    return data;
  }
  const queuedIds = new Set(queuedItems.map((item) => item.id));
  const syncedItems = data?.pages.flatMap((page) => page.items).filter((item) => !queuedIds.has(item.id)) ?? [];
  return { pages: [{ items: queuedItems }, { items: syncedItems }] };
}
