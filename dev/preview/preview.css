/* Makes the browser behave like a phone: its width, its Korean line breaks, no focus ring. */
body {
  background: #d9d6ca;
  word-break: keep-all;
}

#root,
[aria-modal='true'] {
  max-width: 480px;
  margin-inline: auto !important;
}

input,
textarea {
  outline: none;
}
