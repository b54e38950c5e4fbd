export interface Field {
  /** As in an error's `details.fields`, such as "items.0.load_id". */
  path: string;
  value: unknown;
}

/** Every field of `container`, at any depth. An array is represented by its first element. */
export function listFields(container: unknown, prefix = ''): Field[] {
  if (typeof container !== 'object' || container === null) return [];
  return Object.entries(Array.isArray(container) ? container.slice(0, 1) : container)
    .filter(([, value]) => value !== undefined)
    .flatMap(([key, value]) => [{ path: prefix + key, value }, ...listFields(value, `${prefix}${key}.`)]);
}

export function listReferenceFields(container: unknown): Field[] {
  return listFields(container).filter(({ path }) => path.endsWith('_id') && path !== 'tax_id');
}

/** A copy of `container` with one field replaced. */
export function replaceField(container: object, { path, value }: Field): object {
  const copy = structuredClone(container);
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], copy);
  parent[keys.at(-1)] = value;
  return copy;
}
