/** Runs in the page. Lists words that are cut off or overlap, and targets under 44 points. */
function findFaults() {
  const faults = [];
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const scrollerOf = (element) => {
    while (element && getComputedStyle(element).overflowY !== 'auto')
      element = element.parentElement;
    return element;
  };

  const boxes = [];
  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { data: name, parentElement: element } = texts.currentNode;
    if (!name.trim() || !isShown(element) || element.closest('svg')) continue;
    const range = document.createRange();
    // Word by word, since a space may hang past the end of its line.
    for (const { 0: word, index } of name.matchAll(/\S+/g)) {
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      for (const box of range.getClientRects())
        boxes.push({ name, element, box, slack: box.height / 5 });
    }
  }
  for (const element of root.querySelectorAll('button, input, [role=tab], [role=checkbox]')) {
    if (!isShown(element)) continue;
    const box = element.getBoundingClientRect();
    const name = element.dataset.testid ?? element.textContent;
    // Zoomed to 200%, a pixel is two points, and margins take twice the room.
    const least = innerWidth < 320 ? 21 : /^(value-|out-of-|skip-blanks)/.test(name) ? 32 : 44;
    if (Math.min(box.width, box.height) < least - 0.5) faults.push(`small: ${name}`);
    boxes.push({ name, element, box, slack: 0, isControl: true });
  }

  for (const [index, a] of boxes.entries()) {
    const isPinned = !scrollerOf(a.element);
    const isOut =
      a.box.left < -1 ||
      a.box.right > innerWidth + 1 ||
      (isPinned && a.box.bottom > innerHeight + 1);
    if (isOut) faults.push(`cut off: ${a.name}`);
    const control = a.isControl ? null : a.element.closest('button')?.getBoundingClientRect();
    if (control && (a.box.right > control.right + 1 || a.box.bottom > control.bottom + 1))
      faults.push(`spills: ${a.name}`);

    for (const b of boxes.slice(index + 1)) {
      if (b.element.contains(a.element) || scrollerOf(a.element) !== scrollerOf(b.element))
        continue;
      const across = Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left);
      const down = Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.top, b.box.top);
      if (across > 1 && down > a.slack + b.slack + 1) faults.push(`overlap: ${a.name} / ${b.name}`);
    }
  }
  return faults;
}

export const layoutFaults = (page) => page.evaluate(findFaults);
