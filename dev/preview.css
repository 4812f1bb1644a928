/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* Scroll anchoring moves an inverted list the wrong way. */
[data-testid='message-list'] {
  overflow-anchor: none;
}
