/**
 * Safari's keyboard covers the page without shrinking it, and slides it up. This fits the body to
 * what is left in view. `useWindowDimensions` reads the same height, so the layout follows.
 */
export function fitAboveKeyboard(): void {
  function fit(this: VisualViewport): void {
    const { style } = document.body;
    // A pinch divides the height by the scale, and is no keyboard.
    const height = `${this.height * this.scale}px`;
    style.maxHeight = height;
    // No further than a keyboard could slide it, so that a zoomed page can still be panned.
    style.top = `clamp(0px, ${this.offsetTop}px, 100% - ${height})`;
  }
  visualViewport?.addEventListener('resize', fit);
  visualViewport?.addEventListener('scroll', fit);
}
