function compareSortKeys(firstKey, secondKey) {
  for (let index = 0; index < firstKey.length; index++) {
    if (firstKey[index] !== secondKey[index]) return firstKey[index] - secondKey[index];
  }
  return 0;
}

/**
 * Returns `items` in ascending order of `getSortKey(item)`, an array of numbers and booleans with
 * the most significant first. Ties keep their order.
 */
export function sortByKey(items, getSortKey) {
  return items
    .map((item, index) => ({ item, index, sortKey: getSortKey(item) }))
    .sort(
      (first, second) =>
        compareSortKeys(first.sortKey, second.sortKey) || first.index - second.index
    )
    .map(({ item }) => item);
}
