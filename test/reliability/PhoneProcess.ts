import {startApp} from '../../src/store/startApp';

/** The services whose calls have an effect outside the process. */
const EXTERNAL_SERVICE_NAMES = [
  'healthSource',
  'hubClient',
  'keychain',
  'storage',
];

/** One launch of the app, which can be killed before or after any call to an external service. */
export class PhoneProcess {
  /** The process is killed when it has passed this many more checkpoints. */
  remainingCheckpointCount = Infinity;

  constructor(services) {
    const externalServices = EXTERNAL_SERVICE_NAMES.map(name => [
      name,
      this.addCheckpoints(services[name]),
    ]);
    this.store = startApp({
      ...services,
      ...Object.fromEntries(externalServices),
    }).store;
  }

  get isKilled() {
    return this.remainingCheckpointCount <= 0;
  }

  /** In a killed process this never resolves, so no later code runs. */
  async passCheckpoint() {
    if (this.isKilled) {
      await new Promise(() => {});
    }
    this.remainingCheckpointCount--;
  }

  addCheckpoints(service) {
    const callMethod = async (methodName, parameters) => {
      await this.passCheckpoint();
      try {
        return await service[methodName](...parameters);
      } finally {
        await this.passCheckpoint();
      }
    };

    return new Proxy(service, {
      get:
        (_service, methodName) =>
        (...parameters) =>
          callMethod(methodName, parameters),
    });
  }
}
