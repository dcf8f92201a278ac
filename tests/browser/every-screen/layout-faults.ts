/** Runs in the page, so it uses nothing outside itself. Lists what cannot be read or reached. */
export function layoutFaults(): string[] {
  const SLACK = 2;
  const front =
    [...document.querySelectorAll('[role=dialog]')].at(-1) ??
    [...document.querySelectorAll('main')].find((main) => main.checkVisibility())!.parentElement!;
  const faults = new Set<string>();

  const ancestors = (element: Element | null): Element[] =>
    element && element !== front ? [element, ...ancestors(element.parentElement)] : [front];
  const scrolls = (element: Element, axis: 'overflowX' | 'overflowY') =>
    /auto|scroll/.test(getComputedStyle(element)[axis]);
  const scrollerOf = (element: Element) =>
    ancestors(element).find((box) => scrolls(box, 'overflowX') || scrolls(box, 'overflowY'));
  // Pins move with the sheet and have a size of their own.
  const isLaidOut = (element: Element) =>
    element.checkVisibility({ opacityProperty: true }) &&
    !ancestors(element).some(
      (box) => box.matches('svg') || (box as HTMLElement).style.overflow === 'clip',
    );

  /** Up to whatever scrolls it into view, each box that is drawn or that clips must hold it. */
  function spills(rect: DOMRect, holder: Element) {
    let [across, down] = [true, true];
    return ancestors(holder).some((box) => {
      across &&= !scrolls(box, 'overflowX');
      down &&= !scrolls(box, 'overflowY');
      const { overflow, borderLeftWidth } = getComputedStyle(box);
      const isEdge = box === front || overflow !== 'visible' || borderLeftWidth !== '0px';
      if (!isEdge && !box.matches('main, header, [tabindex="0"]')) return false;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      return (
        (across && (rect.left < left - SLACK || rect.right > right + SLACK)) ||
        (down && (rect.top < top - SLACK || rect.bottom > bottom + SLACK))
      );
    });
  }

  const lines: { words: string; holder: Element; rect: DOMRect }[] = [];
  const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node; (node = walker.nextNode());) {
    const [holder, words] = [node.parentElement!, node.textContent!.trim().slice(0, 40)];
    if (!words || !isLaidOut(holder) || holder.matches('textarea')) continue;
    for (const { 0: word, index } of node.textContent!.matchAll(/(?<!\S)\p{L}{2,14}\b/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const tops = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
      if (tops.size > 1) faults.add(`“${word}” is split between lines`);
    }
    range.selectNodeContents(node);
    const mayBeShortened = getComputedStyle(holder).textOverflow === 'ellipsis';
    for (const { x, y, width, height } of mayBeShortened
      ? [holder.getBoundingClientRect()]
      : range.getClientRects()) {
      // Without the room that a font keeps above and below its letters.
      const rect = new DOMRect(x, y + height / 6, width, (2 * height) / 3);
      // Spaces hang past the end of a line.
      if (width > 12 || words.length < 3) lines.push({ words, holder, rect });
    }
  }

  for (const [index, { words, holder, rect }] of lines.entries()) {
    if (spills(rect, holder)) faults.add(`“${words}” spills out of its box`);
    for (const other of lines.slice(0, index)) {
      const across = Math.min(rect.right, other.rect.right) - Math.max(rect.left, other.rect.left);
      const down = Math.min(rect.bottom, other.rect.bottom) - Math.max(rect.top, other.rect.top);
      const isOneText = holder.contains(other.holder) || other.holder.contains(holder);
      const moveTogether = () => scrollerOf(holder) === scrollerOf(other.holder);
      if (across > SLACK && down > SLACK && !isOneText && moveTogether())
        faults.add(`“${words}” lies over “${other.words}”`);
    }
  }

  for (const control of front.querySelectorAll('input, textarea, [role][tabindex="0"]')) {
    if (!isLaidOut(control)) continue;
    if (spills(control.getBoundingClientRect(), control.parentElement!))
      faults.add(`the control “${control.ariaLabel}” is partly out of reach`);
    const label = control.matches('[role=tab], [role=checkbox]') && control.querySelector('[dir]');
    if (label && label.scrollWidth > label.clientWidth)
      faults.add(`the label “${label.textContent}” is cut short`);
  }

  const toast = document.querySelector('[data-testid=toast]');
  for (const bar of toast ? front.querySelectorAll('header, [role=tablist]') : []) {
    if (toast!.getBoundingClientRect().top < bar.getBoundingClientRect().bottom)
      faults.add(`“${toast!.textContent}” covers the title or the tabs`);
  }

  const bodies = [...front.querySelectorAll('div')].filter(
    (box) => box.style.overflow === 'clip' || scrolls(box, 'overflowY'),
  );
  const room = Math.max(...bodies.map((box) => box.clientHeight));
  if (bodies.some((box) => box.scrollHeight > box.clientHeight) && room < innerHeight / 3)
    faults.add(`the bars leave only ${room} points for the content`);
  return [...faults];
}
