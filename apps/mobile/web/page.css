html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  overscroll-behavior: none;
  background: var(--page);
}

#root {
  display: flex;
}

#splash {
  display: grid;
  gap: 16px;
  justify-items: center;
  margin: auto;
  color: var(--text);
  font:
    600 22px system-ui,
    sans-serif;
}

#splash small {
  font-size: 15px;
  font-weight: 400;
}

#text-size {
  position: fixed;
  width: calc(100em / 16);
}

/* Dynamic Type, on iOS alone. A Mac knows this font too, but at a fixed size. */
@supports (-webkit-touch-callout: none) {
  #text-size {
    width: calc(100em / 17);
    font: -apple-system-body;
  }
}
