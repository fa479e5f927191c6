import type {AppServices} from '../lib/services/AppServices';
import {createRequiredContext} from './createRequiredContext';

export const [ServicesContext, useServices] =
  createRequiredContext<AppServices>('ServicesContext');
