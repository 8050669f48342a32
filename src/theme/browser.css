/* Inside the edge, so that no scroller or rounded group clips the ring. */
:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: -2px;
}
