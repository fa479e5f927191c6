/** Part of every sync URL on Homey Pro, so changing it disconnects every phone. */
export const APP_ID = 'com.pulsehaus.hub';
