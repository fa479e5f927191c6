import type {
  SleepContent,
  SleepStageShare,
} from '../../lib/widgets/WidgetModel';
import {createElement, setDataColor, type Child} from '../common/elements';
import {renderSummary} from './renderQuantities';
import {renderWeekChart} from './renderWeekChart';

function renderStageSegment({color, minutes}: SleepStageShare): HTMLElement {
  const segment = setDataColor(color, createElement('span', ''));
  segment.style.flexGrow = String(minutes);
  return segment;
}

function renderLegendEntry(entry: {
  name: string;
  duration: string;
  color?: string;
}): HTMLElement {
  const swatch = entry.color
    ? setDataColor(entry.color, createElement('span', 'swatch'))
    : null;

  return createElement(
    'li',
    '',
    createElement('p', 'row caption', swatch, entry.name),
    createElement('p', '', entry.duration),
  );
}

export function renderSleep(content: SleepContent): Child[] {
  const {quantities, caption, stages, details, chart} = content;
  const legendEntries = [...stages, ...details].map(renderLegendEntry);

  return [
    renderSummary(quantities, caption),
    createElement('div', 'stage-bar', ...stages.map(renderStageSegment)),
    createElement('ul', 'legend', ...legendEntries),
    chart && renderWeekChart(chart),
  ];
}
