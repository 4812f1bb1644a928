/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}
