import {createManifest} from '../../hub/manifest/createManifest';
import {readTexts} from '../../hub/manifest/createTranslator';
import {LANGUAGES} from '../../protocol/languages';
import {createFullPayload} from './support/createFullPayload';
import {startTestHub} from './support/TestHub';

const manifest = createManifest();

function mapValues(entries, convertValue) {
  return Object.fromEntries(
    [...entries].map(([key, value]) => [key, convertValue(value)]),
  );
}

it('declares each capability with the type of value that it receives', async () => {
  const hub = await startTestHub();

  await hub.postPayload(createFullPayload('2027-01-09', 70));

  const expected = mapValues(
    Object.entries(manifest.capabilities),
    ({type}) => type,
  );
  expect(
    mapValues(hub.device.capabilities, value => typeof value),
  ).toMatchObject(expected);
});

it('declares each trigger with exactly the tokens that it receives', async () => {
  const metric = {id: 'bodyMass'};
  const hub = await startTestHub({
    flows: [
      {triggerId: 'value_updated', argumentValues: {metric}},
      {
        triggerId: 'value_above_threshold',
        argumentValues: {numericMetric: metric, threshold: 100},
      },
      {
        triggerId: 'value_below_threshold',
        argumentValues: {fallingMetric: metric, threshold: 100},
      },
    ],
  });
  const triggerFlow = jest.spyOn(hub.device, 'triggerFlow');

  await hub.postPayload(createFullPayload('2027-01-07', 70));
  await hub.postPayload(createFullPayload('2027-01-08', 130));
  await hub.postPayload(createFullPayload('2027-01-09', 50));
  await hub.advanceClockTo('09:00');

  const expected = Object.fromEntries(
    manifest.flow.triggers.map(({id, tokens}) => [
      id,
      Object.fromEntries(tokens.map(({name, type}) => [name, type])),
    ]),
  );
  const tokenTypes = mapValues(triggerFlow.mock.calls, tokens =>
    mapValues(Object.entries(tokens), value => typeof value),
  );
  expect(tokenTypes).toEqual(expected);
});

it("names each of a card's arguments in its formatted title", () => {
  for (const {args, titleFormatted} of Object.values(manifest.flow).flat()) {
    const expected = args.slice(1).map(({name}) => `[[${name}]]`);

    expect(titleFormatted?.en.match(/\[\[\w+\]\]/g) ?? []).toEqual(expected);
  }
});

it.each(LANGUAGES)(
  'has the English keys and placeholders in locale %s',
  language => {
    const getPlaceholders = texts =>
      mapValues(Object.entries(texts), text =>
        (text.match(/__\w+?__|\[\[\w+\]\]|!\{\{/g) ?? []).sort(),
      );

    expect(getPlaceholders(readTexts(language))).toEqual(
      getPlaceholders(readTexts('en')),
    );
  },
);
