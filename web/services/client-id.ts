/** `crypto.randomUUID` is missing on plain HTTP, which is how a phone reaches a development server. */
export function createClientId(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}
