import { useRef } from 'react';
import { getChangedFields } from './changed-fields';

/**
 * Returns an update that sends only the fields that the user changed, so that
 * a concurrent edit of the others is kept. `original` is the version that
 * the form's unedited fields show.
 */
export function usePartialUpdate<Values extends object, Entity>(
  updateEntity: (id: string, changes: Partial<Values>) => Promise<Entity>,
): (original: Values & { id: string }, values: Values) => Promise<Entity> {
  // A failed attempt may have been stored, so a field reverted since then is also sent.
  const unconfirmedAttemptsRef = useRef<Values[]>([]);

  return async function sendUpdate(original, values) {
    const attempts = unconfirmedAttemptsRef.current;
    const changes = getChangedFields(values, [original, ...attempts]);
    attempts.push(values);
    const entity = await updateEntity(original.id, changes);
    unconfirmedAttemptsRef.current = [];
    return entity;
  };
}
