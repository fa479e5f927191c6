import type {QuantityPart} from '../../protocol/quantities';
import {createElement} from '../common/elements';

export function renderQuantities(
  quantities: readonly QuantityPart[],
): HTMLElement {
  return createElement(
    'p',
    'quantities',
    ...quantities.flatMap(({amount, unit}) => [
      createElement('strong', '', amount),
      unit ? createElement('span', 'caption', unit) : null,
    ]),
  );
}

/** Renders a widget's one large number, with `caption` at the other end of the line. */
export function renderSummary(
  quantities: readonly QuantityPart[],
  caption = '',
): HTMLElement {
  return createElement(
    'div',
    'summary',
    renderQuantities(quantities),
    createElement('p', 'caption', caption),
  );
}
