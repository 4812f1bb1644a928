let idCount = 0;

/** Ids ascend, so rows in insertion order are also in id order, which is how the server breaks ties. */
export function createId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}
