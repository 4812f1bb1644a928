/** The seed's data refers to staff members and services by name, since their ids are generated. */
export function getByName<Item extends { name: string }>(
  items: Item[],
  name: string,
): Item {
  const item = items.find((candidate) => candidate.name === name);
  if (!item) throw new Error(`No item of the seed has the name ${name}`);
  return item;
}
