import {WORKOUT_ACTIVITIES} from '../../protocol/catalog/workoutActivities';
import type {AutocompleteOption} from '../HubServices';
import {METRICS} from '../metrics';
import type {Metric} from '../metrics/Metric';
import type {HealthSnapshot} from '../state/HealthSnapshot';
import {filterOptions} from '../text/filterOptions';
import type {Localizer} from '../text/Localizer';
import {ANY_OPTION_ID, type ArgumentName} from './FlowArguments';

type OptionSearch = (
  query: string,
  localizer: Localizer,
  snapshot: HealthSnapshot,
) => AutocompleteOption[];

function createMetricOption(
  metric: Metric,
  localizer: Localizer,
): AutocompleteOption {
  const category = localizer.labels.getCategoryName(metric.category);
  const unit = localizer.getUnitName(metric.unitLabelId);
  const title = metric.getTitle(localizer);

  // The name stays on the card, where it tells the unit of the threshold beside it.
  const name = localizer.labels.isUnitSymbol(metric.unitLabelId)
    ? `${title} (${unit})`
    : title;

  return {id: metric.id, name, description: category};
}

/** Lists the metrics that the device has a value for first. */
function createMetricSearch(metrics: readonly Metric[]): OptionSearch {
  return (query, localizer, snapshot) => {
    const getRank = (metric: Metric) => (snapshot.getReading(metric) ? 0 : 1);
    const options = metrics
      .toSorted((left, right) => getRank(left) - getRank(right))
      .map(metric => createMetricOption(metric, localizer));

    return filterOptions(options, query);
  };
}

const searchActivities: OptionSearch = (query, localizer) => {
  const anyOption = {
    id: ANY_OPTION_ID,
    name: localizer.translate('flow.options.anyWorkout'),
  };
  const activityOptions = Object.values(WORKOUT_ACTIVITIES)
    .map(id => ({id, name: localizer.labels.getValueName('workout', id)}))
    .sort((left, right) =>
      left.name.localeCompare(right.name, localizer.localeTag),
    );

  return filterOptions([anyOption, ...activityOptions], query);
};

export const searchMetrics = createMetricSearch(METRICS);

const NUMERIC_METRICS = METRICS.filter(metric => metric.valueKind === 'number');

export const ARGUMENT_SEARCHES: Partial<Record<ArgumentName, OptionSearch>> = {
  activity: searchActivities,
  metric: searchMetrics,
  numericMetric: createMetricSearch(NUMERIC_METRICS),
  fallingMetric: createMetricSearch(
    NUMERIC_METRICS.filter(metric => !metric.isDailyTotal),
  ),
};
