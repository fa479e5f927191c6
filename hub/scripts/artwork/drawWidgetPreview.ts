import {getMetric} from '../../lib/metrics';
import {RING_ICONS} from '../../lib/metrics/ringMetrics';
import type {WidgetId} from '../../lib/widgets/widgetSettings';
import {
  CATEGORY_COLORS,
  RING_COLORS,
  SLEEP_STAGE_COLORS,
} from '../../protocol/dataColors';
import {RING_IDS} from '../../protocol/payload';
import {drawDocument, drawIcon, drawRectangle, type Point} from './shapes';

export const PREVIEW_THEMES = [
  {name: 'light', surface: '#FFFFFF', text: '#D5DDE3', value: '#6B7580'},
  {name: 'dark', surface: '#252525', text: '#454B51', value: '#C5CBD3'},
];

type Theme = (typeof PREVIEW_THEMES)[number];

const BAR_FRACTIONS = [0.62, 0.85, 0.5, 1, 0.72, 0.58, 0.9];
const RING_FRACTIONS = {move: 0.72, exercise: 1, stand: 0.4};
const RING_RADIUS = 92;

/** Homey allows no text in a preview, so a bar stands for it. */
function drawTextBar(start: Point, width: number, fill: string): string {
  return drawRectangle({x: start.x, y: start.y - 16, width, height: 32, fill});
}

function drawHeader(metricId: string, theme: Theme): string[] {
  const {icon, category} = getMetric(metricId);

  return [
    drawIcon(icon, CATEGORY_COLORS[category], {x: 170, y: 250}, 60),
    drawTextBar({x: 224, y: 250}, 240, theme.text),
    drawRectangle({x: 140, y: 322, width: 270, height: 60, fill: theme.value}),
  ];
}

function drawBars(fill: string, maxHeight: number): string[] {
  return BAR_FRACTIONS.map((fraction, index) =>
    drawRectangle({
      x: 140 + index * 112,
      y: 800 - fraction * maxHeight,
      width: 72,
      height: fraction * maxHeight,
      radius: 18,
      fill,
      opacity: index === BAR_FRACTIONS.length - 1 ? 1 : 0.5,
    }),
  );
}

function drawOverview(theme: Theme): string[] {
  const metrics = ['heartRate', 'stepCount', 'sleep', 'workout'].map(getMetric);

  return metrics.flatMap(({icon, category}, rowIndex) => {
    const fill = CATEGORY_COLORS[category];
    const y = 278 + rowIndex * 156;
    const tile = {x: 140, y: y - 56, width: 112, height: 112, radius: 34};

    return [
      drawRectangle({...tile, fill, opacity: 0.16}),
      drawIcon(icon, fill, {x: 196, y}, 60),
      drawTextBar({x: 288, y}, rowIndex % 2 ? 210 : 290, theme.text),
      drawTextBar({x: 744, y}, 140, theme.value),
    ];
  });
}

function drawValue(theme: Theme): string[] {
  return [
    ...drawHeader('stepCount', theme),
    ...drawBars(CATEGORY_COLORS.activity, 350),
  ];
}

function drawSleep(theme: Theme): string[] {
  const stageSegments = [
    {x: 140, width: 140, fill: SLEEP_STAGE_COLORS.deep},
    {x: 288, width: 410, fill: SLEEP_STAGE_COLORS.core},
    {x: 706, width: 178, fill: SLEEP_STAGE_COLORS.rem},
  ].map(segment => drawRectangle({...segment, y: 430, height: 40}));

  return [
    ...drawHeader('sleep', theme),
    ...stageSegments,
    ...drawBars(CATEGORY_COLORS.sleep, 270),
  ];
}

function drawActivity(theme: Theme): string[] {
  const circumference = 2 * Math.PI * RING_RADIUS;

  const rings = RING_IDS.flatMap((ringId, index) => {
    const x = 248 + index * 264;
    const color = RING_COLORS[ringId];
    const circle = `r="${RING_RADIUS}" transform="translate(${x} 580) rotate(-90)" fill="none" stroke="${color}" stroke-width="30"`;

    return [
      `<circle ${circle} opacity=".18"/>`,
      `<circle ${circle} stroke-linecap="round" stroke-dasharray="${RING_FRACTIONS[ringId] * circumference} ${circumference}"/>`,
      drawIcon(RING_ICONS[ringId], color, {x, y: 580}, 68),
      drawTextBar({x: x - 70, y: 760}, 140, theme.text),
    ];
  });

  return [...drawHeader('activityRings', theme), ...rings];
}

const CONTENT_RENDERERS: Record<WidgetId, (theme: Theme) => string[]> = {
  overview: drawOverview,
  value: drawValue,
  sleep: drawSleep,
  activity: drawActivity,
};

export function drawWidgetPreview(widgetId: WidgetId, theme: Theme): string {
  return drawDocument(
    '0 0 1024 1024',
    '<filter id="shadow"><feDropShadow dx="0" dy="10" stdDeviation="18" flood-opacity=".14"/></filter>',
    `<rect x="80" y="160" width="864" height="704" rx="64" fill="${theme.surface}" filter="url(#shadow)"/>`,
    ...CONTENT_RENDERERS[widgetId](theme),
  );
}
