import {screen} from '@testing-library/react-native';

import {DATA_TYPES} from '../../protocol/catalog';
import {renderAppWithSamples} from '../support/renderApp';
import {createSample} from '../support/samples';
import {
  advanceTime,
  pressButton,
  setSwitch,
  typeText,
} from '../support/userActions';

async function renderEditorWithEveryType() {
  const app = await renderAppWithSamples({
    ...Object.fromEntries(DATA_TYPES.map(({typeId}) => [typeId, []])),
    heartRate: [createSample(72, '2027-01-09T09:28')],
    restingHeartRate: [createSample(54, '2027-01-09T07:02')],
  });
  await pressButton('Data');
  return app;
}

/** Returns the texts that rendered during `operation`. React gives an element new props on each render. */
async function findRenderedTexts(operation) {
  const getTextProps = () =>
    screen.getAllByText(/./).map(element => element.props);
  const previousProps = new Set(getTextProps());

  await operation();

  return getTextProps()
    .filter(props => !previousProps.has(props))
    .map(props => props.children)
    .sort();
}

it('renders only the row, its category header and the counts when a type is disabled', async () => {
  const app = await renderEditorWithEveryType();
  await pressButton('Heart');

  const texts = await findRenderedTexts(() =>
    setSwitch('Walking heart rate average', false),
  );

  expect(app.hubClient.payloads).toHaveLength(2);
  expect(texts).toEqual([
    '16 of 17 shared',
    `${DATA_TYPES.length - 1} types shared`,
    'All',
    'Heart',
    'None',
    'Walking heart rate average',
  ]);
});

it('renders only the row, its category header and the counts when a type is enabled and sent', async () => {
  const app = await renderEditorWithEveryType();
  await pressButton('Heart');
  await setSwitch('Walking heart rate average', false);
  app.healthSource.addSample(
    'walkingHeartRateAverage',
    createSample(96, '2027-01-09T08:00'),
  );

  const texts = await findRenderedTexts(() =>
    setSwitch('Walking heart rate average', true),
  );

  expect(texts).toEqual([
    '17 of 17 shared',
    `${DATA_TYPES.length} types shared`,
    '96 bpm · 8:00',
    'All',
    'Heart',
    'None',
    'Walking heart rate average',
  ]);
});

it("does not render Home's hidden list when a type is toggled", async () => {
  await renderEditorWithEveryType();
  await pressButton('Heart');
  const sectionTitle = screen.getByText('Latest values sent', {
    includeHiddenElements: true,
  });
  const previousProps = sectionTitle.props;

  await setSwitch('Resting heart rate', false);

  expect(sectionTitle.props).toBe(previousProps);
});

it('renders nothing when a minute passes', async () => {
  const app = await renderEditorWithEveryType();
  await pressButton('Heart');

  expect(await findRenderedTexts(() => advanceTime(app, 60_000))).toEqual([]);
});

it('renders only the visible rows of the largest category', async () => {
  await renderEditorWithEveryType();

  await pressButton('Nutrition');

  expect(screen.getByText('41 of 41 shared')).toBeOnTheScreen();
  expect(screen.getAllByRole('switch').length).toBeLessThan(15);
});

it('renders only the visible rows of a search that matches most types', async () => {
  await renderEditorWithEveryType();

  await typeText('Search data types', 'e');

  expect(screen.getByText(/^1\d\d results$/)).toBeOnTheScreen();
  expect(screen.getAllByRole('switch').length).toBeLessThan(20);
});

it('renders no row for a keystroke that leaves the results unchanged', async () => {
  await renderEditorWithEveryType();
  await typeText('Search data types', 'vitami');

  const texts = await findRenderedTexts(() =>
    typeText('Search data types', 'vitamin'),
  );

  expect(texts).toEqual(['7 results']);
});
