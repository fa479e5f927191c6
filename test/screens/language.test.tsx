import {screen} from '@testing-library/react-native';

import {createI18n} from '../../src/i18n/createI18n';
import {createFakeServices} from '../fakes/createFakeServices';
import {
  renderApp,
  renderAppWithSamples,
  renderConnectedApp,
} from '../support/renderApp';
import {createSample} from '../support/samples';
import {getButton, getInheritedStyle} from '../support/screenQueries';
import {createRelaunchServices} from '../support/testApp';
import {pressButton, returnToApp} from '../support/userActions';

const SAMPLES = {bodyMass: [createSample(64.5, '2027-01-09T07:25')]};

async function chooseLanguage(name) {
  await pressButton('Settings');
  await pressButton('Language');
  await pressButton(name);
}

function createServicesWithLanguages(languageTags) {
  const services = createFakeServices();
  services.locale.languageTags = languageTags;
  return services;
}

it('offers System and 13 languages', async () => {
  await renderConnectedApp();
  await pressButton('Settings');

  await pressButton('Language');

  const options = screen.getAllByRole('button', {name: /^(?!Back)/});
  expect(options).toHaveLength(14);
});

it('selects System by default', async () => {
  await renderConnectedApp();
  await pressButton('Settings');

  await pressButton('Language');

  expect(getButton('System')).toBeSelected();
});

it("follows the first supported language of the device's list", async () => {
  await renderAppWithSamples(
    SAMPLES,
    createServicesWithLanguages(['ja-JP', 'de-AT']),
  );

  expect(screen.getByText('64,5 kg')).toBeOnTheScreen();
});

it('applies a chosen language at once', async () => {
  await renderAppWithSamples(SAMPLES);

  await chooseLanguage('Deutsch');

  expect(
    screen.getByText('64,5 kg', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

it('keeps a chosen language after a relaunch', async () => {
  const app = await renderAppWithSamples(SAMPLES);
  await chooseLanguage('Deutsch');
  await returnToApp(app);
  screen.unmount();

  await renderApp(createRelaunchServices(app));

  expect(screen.getByText('64,5 kg')).toBeOnTheScreen();
});

it('follows a change of the 12-hour setting on return to the app', async () => {
  const app = await renderAppWithSamples(SAMPLES);
  app.locale.is24HourClock = false;

  await returnToApp(app);

  expect(screen.getByText('7:25 am')).toBeOnTheScreen();
});

describe('Arabic', () => {
  it('turns the layout right-to-left without a relaunch', async () => {
    await renderConnectedApp();

    await chooseLanguage('العربية');

    expect(getInheritedStyle(getButton('العربية'), 'direction')).toBe('rtl');
  });

  it('keeps the URL field left-to-right', async () => {
    await renderApp(createServicesWithLanguages(['ar-AE']));

    await pressButton(createI18n('ar', 'ar').t('setup:welcome.start'));

    expect(
      getInheritedStyle(screen.getByPlaceholderText('https://…'), 'direction'),
    ).toBe('ltr');
  });
});
