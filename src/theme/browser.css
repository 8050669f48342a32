/* Inside the edge, so that no scroller or rounded group clips the ring. */
:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: -2px;
}

/* Sized and moved by fitAboveKeyboard. The transform makes dialogs, which are fixed, follow it. */
body {
  position: fixed;
  inset: 0;
  transform: translate(0);
}

/* As on a phone, a scroller does not follow words that move within it. */
div {
  overflow-anchor: none;
}
