import {CATEGORY_COLORS} from '../../protocol/dataColors';
import {readLogoShapes} from '../icons';
import {drawDocument, drawIcon, drawRectangle, type Point} from './shapes';

const GRADIENTS = `
  <linearGradient id="logo" x2="1" y2="1">
    <stop stop-color="#0080FF"/><stop offset="1" stop-color="#40E0D0"/>
  </linearGradient>
  <linearGradient id="backdrop" x2="1" y2="1">
    <stop offset=".08" stop-color="#ABEBEB"/><stop offset=".25" stop-color="#78D0FF"/>
    <stop offset=".6" stop-color="#C8FAF2"/><stop offset="1" stop-color="#C2EBF2"/>
  </linearGradient>`;

/** Health data on the left, and what it controls on the right. */
const BADGES = [
  {icon: 'moon', color: CATEGORY_COLORS.sleep, x: 200, y: 150},
  {icon: 'heart', color: CATEGORY_COLORS.heart, x: 135, y: 350},
  {icon: 'footprints', color: CATEGORY_COLORS.activity, x: 200, y: 550},
  {icon: 'lightbulb', color: '#E09A00', x: 800, y: 150},
  {icon: 'coffee', color: '#B06A30', x: 865, y: 350},
  {icon: 'speaker', color: '#0091FF', x: 800, y: 550},
];

function drawLogo(center: Point, size: number): string {
  return `<g transform="translate(${center.x - size / 2} ${center.y - size / 2}) scale(${size / 100})">
    <rect width="100" height="100" rx="25" fill="url(#logo)"/>${readLogoShapes('#FFFFFF')}
  </g>`;
}

export function drawAppImage(): string {
  const badges = BADGES.flatMap(({icon, color, x, y}) => [
    `<path d="M${x} ${y}Q${(x + 500) / 2} ${y} 500 350" fill="none" stroke="#0091FF" opacity=".45" stroke-width="6" stroke-linecap="round" stroke-dasharray="1 18"/>`,
    `<circle cx="${x}" cy="${y}" r="68" fill="#FFFFFF"/>`,
    drawIcon(icon, color, {x, y}, 68),
  ]);

  return drawDocument(
    '0 0 1000 700',
    GRADIENTS,
    '<rect width="1000" height="700" fill="url(#backdrop)"/>',
    ...badges,
    drawLogo({x: 500, y: 350}, 290),
  );
}

/** The store shows a driver as its physical device on white. */
export function drawDriverImage(): string {
  const valueRows = BADGES.slice(0, 3).flatMap(({icon, color}, rowIndex) => {
    const y = 520 + rowIndex * 112;
    return [
      drawRectangle({
        x: 330,
        y,
        width: 340,
        height: 96,
        radius: 28,
        fill: '#FFFFFF',
      }),
      drawIcon(icon, color, {x: 382, y: y + 48}, 50),
      drawRectangle({
        x: 432,
        y: y + 37,
        width: 200,
        height: 22,
        fill: '#E3EAEF',
      }),
    ];
  });

  return drawDocument(
    '0 0 1000 1000',
    GRADIENTS,
    '<rect width="1000" height="1000" fill="#FFFFFF"/>',
    '<rect x="285" y="60" width="430" height="880" rx="76" fill="#111418"/>',
    '<rect x="301" y="76" width="398" height="848" rx="60" fill="url(#backdrop)"/>',
    '<rect x="440" y="98" width="120" height="34" rx="17" fill="#111418"/>',
    drawLogo({x: 500, y: 330}, 220),
    ...valueRows,
  );
}
