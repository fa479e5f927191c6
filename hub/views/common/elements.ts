import type {ViewLocale} from '../../lib/text/Localizer';
import type {ViewIconName} from './ViewIconName';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

/** A string becomes a text node, so no name or received value is ever parsed as markup. */
export type Child = Node | string | null;

export function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  className: string,
  ...children: Child[]
): HTMLElementTagNameMap[TagName] {
  const element = document.createElement(tagName);
  element.className = className;
  element.append(...children.filter(child => child !== null));
  return element;
}

export function createSvgElement(
  tagName: keyof SVGElementTagNameMap,
  attributes: Record<string, string | number>,
  ...children: SVGElement[]
): SVGElement {
  const element = document.createElementNS(SVG_NAMESPACE, tagName);
  for (const [name, value] of Object.entries(attributes)) {
    element.setAttribute(name, String(value));
  }

  element.append(...children);
  return element;
}

export function createIcon(name: ViewIconName): SVGElement {
  return createSvgElement(
    'svg',
    {class: `icon icon-${name}`, 'aria-hidden': 'true'},
    createSvgElement('use', {href: `#icon-${name}`}),
  );
}

export function createIconTile(name: ViewIconName): HTMLElement {
  return createElement('span', 'tile', createIcon(name));
}

/** Sets the color in which `element` and its descendants draw icons and charts. */
export function setDataColor(color: string, element: HTMLElement): HTMLElement {
  element.style.setProperty('--data-color', color);
  return element;
}

/** Replaces the view's content. Without `locale`, the text itself decides the direction. */
export function showContent(
  locale: ViewLocale | null,
  content: HTMLElement,
): void {
  const root = document.getElementById('pulsehaus');
  if (!root) {
    throw new Error('The page has no element with id "pulsehaus"');
  }

  root.lang = locale?.languageTag ?? '';
  root.dir = locale?.direction ?? 'auto';
  root.replaceChildren(content);
}
