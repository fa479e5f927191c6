import type {RingProgress} from '../../lib/widgets/WidgetModel';
import {
  createElement,
  createIcon,
  createSvgElement,
  setDataColor,
} from '../common/elements';

const CIRCLE = {cx: 50, cy: 50, r: 44, pathLength: 100};

function renderCircle(percent: number): SVGElement {
  return createSvgElement(
    'svg',
    {class: 'circle', viewBox: '0 0 100 100', 'aria-hidden': 'true'},
    createSvgElement('circle', {...CIRCLE, opacity: 0.18}),
    createSvgElement('circle', {
      ...CIRCLE,
      'stroke-dasharray': `${percent} 100`,
      // A round cap would draw a dot for no progress.
      'stroke-linecap': percent > 0 ? 'round' : 'butt',
    }),
  );
}

export function renderRing(ring: RingProgress): HTMLElement {
  const icon = createIcon(ring.percent >= 100 ? 'check' : ring.icon);
  const item = createElement(
    'li',
    '',
    createElement('div', 'ring', renderCircle(ring.percent), icon),
    createElement('p', '', ring.title),
    createElement('strong', '', ring.progress.amount),
    createElement('p', 'caption', ring.progress.unit),
  );

  return setDataColor(ring.color, item);
}
