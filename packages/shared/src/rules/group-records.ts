interface RecordGroup<Key, Item> {
  key: Key;
  items: Item[];
}

/** Groups `items` whose keys have equal fields, in the order in which each key first occurs. */
export function groupRecords<Key, Item>(items: Item[], getKey: (item: Item) => Key): RecordGroup<Key, Item>[] {
  const groups = new Map<string, RecordGroup<Key, Item>>();
  for (const item of items) {
    const key = getKey(item);
    const serializedKey = JSON.stringify(key);
    const group = groups.get(serializedKey) ?? { key, items: [] };
    group.items.push(item);
    groups.set(serializedKey, group);
  }
  return [...groups.values()];
}
