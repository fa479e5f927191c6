import {mountApp} from '../iphone/mountApp';
import {requestSession} from '../session/requestSession';
import {PreviewPhone} from './PreviewPhone';

// The dev entry point: what index.js does on an iPhone, with stand-ins for the native services.

const phone = new PreviewPhone(await requestSession('GET'));
mountApp(phone.runtime);

window.parent.dispatchEvent(new CustomEvent('phonestarted', {detail: phone}));
