import type {Metric} from '../metrics/Metric';
import type {HealthSnapshot} from '../state/HealthSnapshot';
import type {Localizer} from '../text/Localizer';

export interface WidgetContext {
  snapshot: HealthSnapshot;
  localizer: Localizer;
  /** The metrics that the user chose in the widget's settings. */
  selectedMetrics: readonly Metric[];
}
