import type {ChartDay, WeekChart} from '../../lib/widgets/WidgetModel';
import {createElement, createSvgElement} from '../common/elements';

function renderDay({weekday, label, fraction}: ChartDay): HTMLElement {
  const plot = createElement(
    'div',
    'plot',
    createElement('span', 'plot-label', label || '–'),
    fraction === null ? null : createElement('span', 'mark'),
  );
  plot.style.setProperty('--fraction', String(fraction ?? 0));

  return createElement('li', '', plot, weekday);
}

function renderTrendLine(days: readonly ChartDay[]): SVGElement {
  const points = days.flatMap(({fraction}, dayIndex) =>
    fraction === null ? [] : [`${dayIndex + 0.5},${1 - fraction}`],
  );

  return createSvgElement(
    'svg',
    {
      class: 'trend',
      viewBox: `0 0 ${days.length} 1`,
      preserveAspectRatio: 'none',
      'aria-hidden': 'true',
    },
    createSvgElement('polyline', {points: points.join(' ')}),
  );
}

export function renderWeekChart({style, days}: WeekChart): HTMLElement {
  return createElement(
    'div',
    `week ${style}`,
    style === 'line' ? renderTrendLine(days) : null,
    createElement('ul', '', ...days.map(renderDay)),
  );
}
