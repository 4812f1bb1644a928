import { formatCount } from '../formats/formatter';
import { LENGTH_BOUNDS } from '../limits';

const MAX_LENGTH = LENGTH_BOUNDS.paragraph.max;

interface DraftValidation {
  canSend: boolean;
  /** Null unless the draft is too long. */
  errorMessage: string | null;
}

/** Validates a chat composer's text. Like `paragraphSchema`, it trims and counts code points. */
export function validateMessageDraft(draft: string): DraftValidation {
  const { length } = Array.from(draft.trim());
  if (length <= MAX_LENGTH) return { canSend: length > 0, errorMessage: null };
  return {
    canSend: false,
    errorMessage: `A message can have up to ${MAX_LENGTH.toLocaleString('en-US')} characters. Remove ${formatCount(length - MAX_LENGTH, 'character')} to send it.`,
  };
}
