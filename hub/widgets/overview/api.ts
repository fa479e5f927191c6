import {createWidgetApi} from '../../sdk/createWidgetApi';

export = createWidgetApi('overview');
