/** Runs in the page. Returns the visible texts that are truncated or leave the screen. */
export function findClippedTexts(elements: Element[]): string[] {
  return elements
    .filter(element => {
      const {left, right} = element.getBoundingClientRect();
      return (
        left < 0 ||
        right > innerWidth ||
        element.scrollWidth > element.clientWidth + 1
      );
    })
    .map(element => element.textContent);
}

/** Runs in the page. Returns the Latin and Cyrillic words that a line break divides. */
export function findDividedWords(elements: Element[]): string[] {
  const textNodes = elements
    .flatMap(element => [element, ...element.children])
    .flatMap(element => [...element.childNodes])
    .filter(node => node instanceof Text);

  return textNodes.flatMap(node =>
    [...node.data.matchAll(/[\p{sc=Latin}\p{sc=Cyrillic}]+/gu)]
      .filter(match => {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const lineTops = new Set(
          [...range.getClientRects()].map(({top}) => top),
        );

        // A soft hyphen marks an intended break, and its glyph counts toward the following range.
        return lineTops.size > 1 && node.data[match.index - 1] !== '\u00AD';
      })
      .map(([word]) => word),
  );
}
