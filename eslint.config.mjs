import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const DEVELOPMENT_CODE = {
  regex: '^(\\.\\.?/)+(dev|test|hub|bench|scripts)/',
  message:
    'Released code imports nothing from dev/, test/, bench/, scripts/ or the other app.',
};
const PHONE_APP = {
  regex: '^(\\.\\./)+src/',
  message: 'Code that the hub runs imports nothing from src/.',
};
const NATIVE_SERVICE_LIBRARIES = {
  regex:
    '^(@react-native-(async-storage|clipboard|community)/|react-native-(background-fetch|get-random-values|keychain|localize)|pulsehaus-health-kit)|/modules/',
  message:
    'Only src/native/ imports a native service library. Use AppServices.',
};
const NATIVE_SERVICE_MODULES = {
  regex: '^react-native$',
  importNames: ['Alert', 'Appearance', 'AppState', 'Linking', 'useColorScheme'],
  message: 'Only src/native/ imports this module. Use AppServices.',
};
const NATIVE_ADAPTERS = {
  regex: '^(\\.\\.?/)+native/',
  message: 'Only index.js imports src/native/. Use AppServices.',
};
const ICON_PACKAGE_ROOT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message:
    'The package root adds 2 MB to the bundle. Import lucide-react-native/icons/<name>.',
};
const INTERRUPTIBLE_RENDERING = {
  regex: '^react$',
  importNames: ['startTransition', 'useDeferredValue', 'useTransition'],
  message:
    'FlashList changes its layouts during render, so it crashes after an interrupted one.',
};
const REACT_NATIVE_AND_JEST = {
  regex:
    '^(react$|@?react-native|@react-navigation/|nativewind|@?jest|@testing-library/)',
  message:
    'This directory runs under plain Node, without React Native or Jest.',
};
const USER_INTERFACE = {
  regex:
    '^(\\.\\./)+(src/)?(components|contexts|hooks|navigation|screens|themes)/',
  message: 'Logic does not depend on the user interface.',
};
const HOMEY_SDK = {
  regex: '^homey(/|$)',
  message: 'hub/lib/ reaches Homey through HubServices.',
};

const PHONE_RESTRICTIONS = [
  DEVELOPMENT_CODE,
  NATIVE_SERVICE_LIBRARIES,
  NATIVE_SERVICE_MODULES,
  NATIVE_ADAPTERS,
  ICON_PACKAGE_ROOT,
  INTERRUPTIBLE_RENDERING,
];

const BUILT_INS_ABSENT_ON_HERMES = {
  Intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  AbortSignal: ['any', 'timeout'],
};

/** A later call replaces the patterns of an earlier one for the files that both match. */
function restrictImports(files, patterns) {
  return {files, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

export default defineConfig(
  globalIgnores([
    '**/build/',
    'coverage/',
    'ios/',
    'hub/.homeybuild/',
    'hub/protocol/',
  ]),

  js.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
    },
  },
  {files: ['**/*.{js,cjs,mjs}'], languageOptions: {globals: globals.node}},
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
      // An async function without await is the plain way to implement an asynchronous interface.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['test/**', '*.config.{ts,mts}'],
    extends: [tseslint.configs.disableTypeChecked],
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },

  {
    files: ['index.js', '{src,protocol,modules}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        {
          name: 'URL',
          message:
            "React Native's URL misparses hosts. Import it from whatwg-url-minimum.",
        },
      ],
      'no-restricted-properties': [
        'error',
        ...Object.entries(BUILT_INS_ABSENT_ON_HERMES).flatMap(
          ([object, properties]) =>
            properties.map(property => ({
              object,
              property,
              message: 'It does not exist on the phone.',
            })),
        ),
      ],
    },
  },

  restrictImports(['src/**/*.{ts,tsx}'], PHONE_RESTRICTIONS),
  restrictImports(['index.js', 'src/native/**/*.ts'], [DEVELOPMENT_CODE]),
  restrictImports(
    ['src/{api,lib,store}/**/*.ts'],
    [...PHONE_RESTRICTIONS, REACT_NATIVE_AND_JEST, USER_INTERFACE],
  ),
  restrictImports(
    ['protocol/**/*.ts'],
    [DEVELOPMENT_CODE, PHONE_APP, REACT_NATIVE_AND_JEST, HOMEY_SDK],
  ),
  restrictImports(['hub/**/*.{ts,mts}'], [DEVELOPMENT_CODE, PHONE_APP]),
  restrictImports(
    ['hub/lib/**/*.ts'],
    [DEVELOPMENT_CODE, PHONE_APP, HOMEY_SDK],
  ),
  restrictImports(
    ['test/fakes/**/*.ts'],
    [REACT_NATIVE_AND_JEST, USER_INTERFACE],
  ),
  {
    files: ['test/fakes/**/*.ts'],
    rules: {'no-restricted-globals': ['error', 'jest', 'expect']},
  },
);
