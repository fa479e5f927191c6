import {createWidgetApi} from '../../sdk/createWidgetApi';

export = createWidgetApi('activity');
