import { isRefusal } from '@dayline/core';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { hasChangedFields } from './changed-fields';

interface EntityRequests<Values, Entity> {
  createEntity: (request: Values & { clientId: string }) => Promise<Entity>;
  updateEntity: (entity: Entity, values: Values) => Promise<Entity>;
}

/**
 * Returns a create that stores one entity however often it is retried. For a
 * known `clientId` the server returns the first attempt's entity unchanged, so
 * `updateEntity` follows when `values` differ from an attempt that it may hold.
 */
export function useIdempotentCreate<Values extends object, Entity>({
  createEntity,
  updateEntity,
}: EntityRequests<Values, Entity>): (values: Values) => Promise<Entity> {
  const [clientId] = useState(randomUUID);
  const unrefusedAttemptsRef = useRef<Values[]>([]);

  return async function sendCreate(values) {
    const attempts = unrefusedAttemptsRef.current;
    const needsUpdate = hasChangedFields(values, attempts);
    let entity: Entity;
    try {
      entity = await createEntity({ ...values, clientId });
    } catch (error) {
      if (!isRefusal(error)) attempts.push(values);
      throw error;
    }
    // A later step of the same save can still fail and cause a retry.
    attempts.push(values);
    return needsUpdate ? updateEntity(entity, values) : entity;
  };
}
