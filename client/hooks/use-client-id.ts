import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns one `clientId` per mounted form, so that a retried create stores nothing twice. */
export function useClientId(): string {
  const [clientId] = useState(randomUUID);
  return clientId;
}
