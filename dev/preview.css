/* A phone draws no focus ring around a text input and no permanent scroll bar. */
input,
textarea,
[contenteditable] {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* On a desktop, show the app at the width of a large phone. */
body {
  background: #cfc7b9;
}

#root {
  position: relative;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}
