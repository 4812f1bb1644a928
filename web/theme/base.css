*,
*::before,
*::after {
  box-sizing: border-box;
}

html {
  scroll-padding-block: 80px 112px;
  -webkit-text-size-adjust: 100%;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--body);
  font: var(--text-body);
  overflow-wrap: anywhere;
  text-wrap-style: pretty;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  padding: 0 env(safe-area-inset-right) 0 env(safe-area-inset-left);
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
figure,
fieldset,
legend {
  margin: 0;
  padding: 0;
}

h1,
h2,
h3,
strong {
  color: var(--heading);
}

h1 {
  font: var(--text-title);
  letter-spacing: -0.02em;
}

h2 {
  font: var(--text-section);
}

h3 {
  font: var(--text-row);
}

strong {
  font-weight: 600;
}

ul,
ol {
  list-style: none;
}

fieldset {
  min-width: 0;
  border: 0;
}

/* A layer loses to every other rule, also to a `:where` with no specificity. */
@layer reset {
  a {
    color: inherit;
    text-decoration: none;
  }

  button,
  input,
  textarea,
  select {
    color: inherit;
    font: inherit;
  }

  button {
    padding: 0;
    border: 0;
    background: none;
    cursor: pointer;
  }

  button:disabled {
    cursor: default;
  }
}

/* Lines that are being typed must not rewrap. */
textarea {
  text-wrap-style: auto;
}

img,
svg {
  display: block;
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

main:focus-visible {
  outline: none;
}

html:has(dialog[open]) {
  overflow: hidden;
}

dialog::backdrop {
  background: var(--scrim);
}

/* A radio or checkbox that covers its label, which draws the state with `:has(:checked)`. */
.covering-input {
  position: absolute;
  inset: -1px;
  width: auto;
  height: auto;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

/* For screen readers only. */
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  *::before,
  *::after {
    animation: none !important;
    transition: none !important;
  }
}
