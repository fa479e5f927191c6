import assert from 'node:assert/strict';
import path from 'node:path';
import {getLanguageTag, LANGUAGES} from '../../protocol/languages';
import {
  APP_DIRECTORY,
  FONT_DIRECTORY,
  listFiles,
  readPropertyList,
} from './files';

function checkValues(
  fileName: string,
  expectedValues: Record<string, unknown>,
): void {
  const values = readPropertyList(`${APP_DIRECTORY}/${fileName}`);

  for (const [key, expected] of Object.entries(expectedValues)) {
    assert.deepEqual(
      values[key],
      expected,
      `${fileName}: ${key} is ${JSON.stringify(values[key])}, expected ${JSON.stringify(expected)}`,
    );
  }
}

export function checkPropertyLists(): void {
  checkValues('Pulsehaus.entitlements', {
    'com.apple.developer.healthkit': true,
    'com.apple.developer.healthkit.background-delivery': true,
  });

  checkValues('Info.plist', {
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    CFBundleDisplayName: 'Pulsehaus',
    CFBundleLocalizations: LANGUAGES.map(getLanguageTag),
    NSAppTransportSecurity: {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    },
    UIAppFonts: listFiles(FONT_DIRECTORY)
      .filter(filePath => filePath.endsWith('.ttf'))
      .map(filePath => path.basename(filePath))
      .sort(),
    UIApplicationSceneManifest: {
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          {
            UISceneConfigurationName: 'Default Configuration',
            UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate',
          },
        ],
      },
    },
    UIBackgroundModes: ['fetch'],
    UILaunchStoryboardName: 'LaunchScreen',
  });

  checkValues('PrivacyInfo.xcprivacy', {
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
}
