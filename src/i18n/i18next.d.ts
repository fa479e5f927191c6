import 'i18next';

import type {ENGLISH_RESOURCES} from './locales/en';

type Resources = typeof ENGLISH_RESOURCES;

declare module 'i18next' {
  interface CustomTypeOptions {
    // Keys are written with their namespace, so one `t` accepts them all.
    defaultNS: ['common', ...(keyof Resources)[]];
    resources: Resources;
  }
}
