/** A value of the `data-tone` attribute in tokens.css. */
export type Tone =
  'primary' | 'success' | 'warning' | 'danger' | 'neutral' | 'indigo' | 'blue';
