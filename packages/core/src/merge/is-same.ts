function hasFields(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Whether two values would be alike after a trip through JSON, which drops undefined fields. */
export function isSame(a: unknown, b: unknown, ignoredField?: string): boolean {
  if (a === b) return true;
  if (!hasFields(a) || !hasFields(b)) return false;
  for (const field in a) if (field !== ignoredField && !isSame(a[field], b[field])) return false;
  for (const field in b) if (a[field] === undefined && b[field] !== undefined) return false;
  return true;
}

/** Moving an item doesn't change it. */
export function isSameItem(a: unknown, b: unknown): boolean {
  return isSame(a, b, 'order');
}
