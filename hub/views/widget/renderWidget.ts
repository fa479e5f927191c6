import type {OverviewRow, WidgetModel} from '../../lib/widgets/WidgetModel';
import {
  createElement,
  createIcon,
  createIconTile,
  setDataColor,
  type Child,
} from '../common/elements';
import type {ViewIconName} from '../common/ViewIconName';
import {renderQuantities, renderSummary} from './renderQuantities';
import {renderRing} from './renderRing';
import {renderSleep} from './renderSleep';
import {renderWeekChart} from './renderWeekChart';

export function renderEmptyState(
  iconName: ViewIconName,
  message: string,
  remedy: string,
): HTMLElement {
  return createElement(
    'div',
    'empty',
    createIconTile(iconName),
    createElement('strong', '', message),
    createElement('p', 'caption', remedy),
  );
}

function renderOverviewRow(row: OverviewRow): HTMLElement {
  const item = createElement(
    'li',
    'row',
    createIconTile(row.icon),
    createElement(
      'div',
      'fill',
      createElement('p', '', row.title),
      createElement('p', 'caption', row.caption),
    ),
    renderQuantities(row.quantities),
  );

  return setDataColor(row.color, item);
}

function renderContent({content, heading}: WidgetModel): Child[] {
  switch (content.kind) {
    case 'empty':
      return [renderEmptyState(heading.icon, content.message, content.remedy)];
    case 'overview':
      return [
        createElement('ul', 'overview', ...content.rows.map(renderOverviewRow)),
      ];
    case 'value':
      return [
        renderSummary(content.quantities, content.caption),
        content.chart && renderWeekChart(content.chart),
      ];
    case 'sleep':
      return renderSleep(content);
    case 'activity':
      return [
        renderSummary(content.quantities),
        createElement('ul', 'rings', ...content.rings.map(renderRing)),
      ];
  }
}

function renderFooter({syncStatus}: WidgetModel): Child {
  if (!syncStatus) {
    return null;
  }

  const {text, staleRemedy} = syncStatus;
  if (staleRemedy === null) {
    return createElement('footer', 'row caption', createIcon('clock'), text);
  }

  return createElement(
    'footer',
    'row stale',
    createIcon('triangle-alert'),
    createElement(
      'div',
      '',
      createElement('strong', '', text),
      createElement('p', '', staleRemedy),
    ),
  );
}

export function renderWidget(model: WidgetModel): HTMLElement {
  const header = createElement(
    'header',
    'row',
    createIcon(model.heading.icon),
    createElement('h1', 'fill', model.heading.title),
    createElement('bdi', 'device-name caption', model.deviceName),
  );
  const widget = createElement(
    'section',
    'stack',
    header,
    ...renderContent(model),
    renderFooter(model),
  );

  return setDataColor(model.heading.color, widget);
}
