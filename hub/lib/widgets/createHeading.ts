import {CATEGORY_COLORS} from '../../protocol/dataColors';
import type {Metric} from '../metrics/Metric';
import type {Localizer} from '../text/Localizer';
import type {Heading} from './WidgetModel';

export function createHeading(metric: Metric, localizer: Localizer): Heading {
  return {
    title: metric.getTitle(localizer),
    icon: metric.icon,
    color: CATEGORY_COLORS[metric.category],
  };
}
