/** Runs in the page. Returns a description of each layout fault on the visible screen. */
function collectLayoutProblems() {
  const MIN_TARGET_SIZE = 56;
  const TOLERANCE = 1;
  const problems = [];

  function isExposed(element) {
    return element.checkVisibility() && !element.closest('[aria-hidden=true]');
  }

  function describeElement(element) {
    return (element.ariaLabel ?? element.textContent).slice(0, 50);
  }

  function listWords(element) {
    return [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .flatMap((node) =>
        [...node.data.matchAll(/[^ \n\u200B-]+/g)].map((match) => {
          const range = new Range();
          range.setStart(node, match.index);
          range.setEnd(node, match.index + match[0].length);
          return { word: match[0], rects: [...range.getClientRects()] };
        }),
      );
  }

  function findScrollParent(element) {
    const parent = element.parentElement;
    return !parent || getComputedStyle(parent).overflowY === 'auto'
      ? parent
      : findScrollParent(parent);
  }

  function areOverlapping(first, second) {
    const [a, b] = [first.getBoundingClientRect(), second.getBoundingClientRect()];
    return (
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > TOLERANCE &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > TOLERANCE &&
      !first.contains(second) &&
      !second.contains(first) &&
      findScrollParent(first) === findScrollParent(second)
    );
  }

  const controlSelector = '[tabindex="0"], button, input, textarea';
  const controls = [...document.querySelectorAll(controlSelector)].filter(isExposed);
  const texts = [...document.querySelectorAll('div[dir], span')].filter(isExposed);

  for (const control of controls) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      problems.push(`Target is ${width} by ${height}: ${describeElement(control)}`);
    }
    if (!control.ariaLabel || !control.matches('[role], input, textarea')) {
      problems.push(`Control has no role or name: ${describeElement(control)}`);
    }
  }

  for (const text of texts) {
    const control = text.closest(controlSelector);
    const bounds = (control ?? document.body).getBoundingClientRect();
    for (const { word, rects } of listWords(text)) {
      const isWebAddress = /[a-z]\.[a-z]/.test(word);
      if (rects.length > 1 && !isWebAddress) {
        problems.push(`Text breaks inside a word: ${word}`);
      }
      const maxRight = Math.min(bounds.right, innerWidth) + TOLERANCE;
      if (rects.some(({ left, right }) => left < bounds.left - TOLERANCE || right > maxRight)) {
        problems.push(`Text overflows sideways: ${word}`);
      }
    }
  }

  [...controls, ...texts].forEach((element, index, elements) => {
    const { left, right, bottom } = element.getBoundingClientRect();
    const isBelowWindow = !findScrollParent(element) && bottom > innerHeight + TOLERANCE;
    if (left < -TOLERANCE || right > innerWidth + TOLERANCE || isBelowWindow) {
      problems.push(`Outside the window: ${describeElement(element)}`);
    }
    for (const other of elements.slice(index + 1).filter((item) => areOverlapping(element, item))) {
      problems.push(`Overlap: ${describeElement(element)} / ${describeElement(other)}`);
    }
  });

  return controls.length > 0 ? problems : ['The screen has no control'];
}

export function findLayoutProblems(page) {
  return page.evaluate(collectLayoutProblems);
}

/** Scrolls to each word of `textLocator`, and returns those that are then clipped or covered. */
export function findUnreachableWords(textLocator) {
  return textLocator.evaluate((element) => {
    let scrollParent = element;
    while (getComputedStyle(scrollParent).overflowY !== 'auto') {
      scrollParent = scrollParent.parentElement;
    }

    function isCharacterReachable(index) {
      const range = new Range();
      range.setStart(element.firstChild, index);
      range.setEnd(element.firstChild, index + 1);
      const bounds = scrollParent.getBoundingClientRect();
      scrollParent.scrollTop += range.getBoundingClientRect().top - bounds.top;
      const { x, y, width, height, bottom } = range.getBoundingClientRect();
      return (
        bottom <= bounds.bottom &&
        document.elementFromPoint(x + width / 2, y + height / 2) === element
      );
    }

    return [...element.textContent.matchAll(/\S+/g)]
      .filter(({ 0: word, index }) => ![index, index + word.length - 1].every(isCharacterReachable))
      .map(([word]) => word);
  });
}
