/* Keeps the preview at a phone's width on a desktop. */
body {
  background: #ddd6c8;
}

#root {
  position: relative;
  max-width: 430px;
  margin: 0 auto;
  overflow: clip;
}

/* The app draws its own focus border, as it does on a phone. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}
