import common from './common.json';
import data from './data.json';
import errors from './errors.json';
import history from './history.json';
import home from './home.json';
import settings from './settings.json';
import setup from './setup.json';
import troubleshooting from './troubleshooting.json';

export const ARABIC_RESOURCES = {
  common,
  data,
  errors,
  history,
  home,
  settings,
  setup,
  troubleshooting,
};
