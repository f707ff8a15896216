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
  display: flex;
  flex-direction: column;
  background: #cfc7b9;
}

#root {
  position: relative;
  width: 100%;
  min-height: 0;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}

.system-banner {
  display: grid;
  gap: 2px;
  width: 100%;
  max-width: 430px;
  margin: 0 auto;
  padding: 12px 20px;
  border: 0;
  background: #2b313b;
  color: #ece7dc;
  font:
    14px/19px IBMPlexSans_400Regular,
    sans-serif;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}
