import type {IconName} from '../../protocol/catalog';
import type {QuantityPart} from '../../protocol/quantities';
import type {ViewLocale} from '../text/Localizer';

// A widget's page only draws these models: every string in them is translated and formatted.

export interface Heading {
  title: string;
  icon: IconName;
  color: string;
}

export interface ChartDay {
  weekday: string;
  /** The value in short form; empty for a day without one. */
  label: string;
  /** The height from 0 to 1; null for a day without a value. */
  fraction: number | null;
}

export interface WeekChart {
  /** Bars start at 0. A line spans the week's range, so that small changes show. */
  style: 'bars' | 'line';
  days: ChartDay[];
}

export interface OverviewRow extends Heading {
  caption: string;
  quantities: QuantityPart[];
}

export interface SleepStageShare {
  name: string;
  color: string;
  minutes: number;
  duration: string;
}

export interface RingProgress extends Heading {
  percent: number;
  progress: QuantityPart;
}

export interface EmptyContent {
  kind: 'empty';
  message: string;
  remedy: string;
}

export interface OverviewContent {
  kind: 'overview';
  rows: OverviewRow[];
}

export interface ValueContent {
  kind: 'value';
  quantities: QuantityPart[];
  caption: string;
  chart: WeekChart | null;
}

export interface SleepContent {
  kind: 'sleep';
  quantities: QuantityPart[];
  caption: string;
  stages: SleepStageShare[];
  details: {name: string; duration: string}[];
  chart: WeekChart | null;
}

export interface ActivityContent {
  kind: 'activity';
  quantities: QuantityPart[];
  rings: RingProgress[];
}

export interface WidgetBody {
  heading: Heading;
  content:
    | EmptyContent
    | OverviewContent
    | ValueContent
    | SleepContent
    | ActivityContent;
}

export interface WidgetModel extends WidgetBody {
  locale: ViewLocale;
  deviceName: string;
  /** Null before the first sync. `staleRemedy` is null while the last sync is recent. */
  syncStatus: {text: string; staleRemedy: string | null} | null;
}
