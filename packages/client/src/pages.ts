/** Each item once. One that is ranked anew between two requests can be on both pages. */
export function itemsOfPages<Item extends { id: string }>(
  pages: readonly { items: Item[] }[],
): Item[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
