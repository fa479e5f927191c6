import {
  createWidgetModel,
  type WidgetQuery,
} from '../lib/widgets/createWidgetModel';
import type {WidgetModel} from '../lib/widgets/WidgetModel';
import type {WidgetId} from '../lib/widgets/widgetSettings';
import {getHubApp, type HomeyInstance} from './getHubApp';

interface WidgetApi {
  getModel(request: {
    homey: HomeyInstance;
    query: WidgetQuery;
  }): Promise<WidgetModel>;
}

export function createWidgetApi(widgetId: WidgetId): WidgetApi {
  return {
    async getModel({homey, query}) {
      const app = getHubApp(homey);
      return createWidgetModel(widgetId, query, app, app.localizer);
    },
  };
}
