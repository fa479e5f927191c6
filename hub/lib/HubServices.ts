import type {Clock} from '../protocol/Clock';
import type {Language} from '../protocol/languages';
import type {HubEvent} from './events/HubEvent';
import type {Translate} from './text/Translate';

export type FlowCardKind = 'trigger' | 'condition' | 'action';
export type FlowTokens = Record<string, string | number>;

export interface AutocompleteOption {
  id: string;
  name: string;
  description?: string;
}

/** `deviceId` is null until the user has chosen a device. */
export type AutocompleteListener = (
  query: string,
  deviceId: string | null,
) => AutocompleteOption[];

export interface FlowRun {
  deviceId: string;
  argumentValues: Record<string, unknown>;
  /** The event that was passed to `triggerFlow`; null for a condition or an action. */
  event: HubEvent | null;
}

/** Returns whether the Flow continues or, for an action, its tokens. */
export type FlowRunListener = (run: FlowRun) => boolean | FlowTokens;

export interface FlowServices {
  registerRunListener(
    kind: FlowCardKind,
    cardId: string,
    listener: FlowRunListener,
  ): void;
  registerAutocompleteListener(
    kind: FlowCardKind,
    cardId: string,
    argumentName: string,
    listener: AutocompleteListener,
  ): void;
}

export interface DashboardServices {
  registerAutocompleteListener(
    widgetId: string,
    settingId: string,
    listener: AutocompleteListener,
  ): void;
  /** Makes every open widget request its content again. */
  refreshWidgets(): Promise<void>;
}

export interface WebhookMessage {
  query: Record<string, unknown>;
  body: unknown;
}

export interface WebhookServices {
  id: string;
  /** Resolves to a function that unregisters the webhook. */
  register(
    listener: (message: WebhookMessage) => void,
  ): Promise<() => Promise<void>>;
}

export interface ProPlatform {
  kind: 'pro';
  dashboards: DashboardServices;
  /** Resolves to the LAN address with its port, such as `192.168.1.100:80`. */
  getLocalAddress(): Promise<string>;
}

export interface CloudPlatform {
  kind: 'cloud';
  /** Null if the app was built without webhook credentials. */
  webhook: WebhookServices | null;
}

/** Everything that the app needs from Homey, apart from its devices. */
export interface HubServices {
  appId: string;
  language: Language;
  platform: ProPlatform | CloudPlatform;
  clock: Clock;
  flow: FlowServices;
  translate: Translate;
  getHomeyId(): Promise<string>;
  logError: (message: string, error?: unknown) => void;
}

/** Everything that the app needs from one Homey device. */
export interface DeviceServices {
  getDeviceId(): string;
  getName(): string;
  /** Returns null for a key that was never set. */
  getStoreValue(key: string): unknown;
  setStoreValue(key: string, value: unknown): Promise<void>;
  getSetting(key: string): unknown;
  setSettings(settings: Record<string, string>): Promise<void>;
  hasCapability(capabilityId: string): boolean;
  addCapability(capabilityId: string): Promise<void>;
  removeCapability(capabilityId: string): Promise<void>;
  getCapabilityValue(capabilityId: string): unknown;
  setCapabilityValue(
    capabilityId: string,
    value: string | number | null,
  ): Promise<void>;
  setWarning(message: string | null): Promise<unknown>;
  /** Resolves to one entry for each of the device's Flows that starts with this trigger card. */
  getFlowArgumentValues(cardId: string): Promise<Record<string, unknown>[]>;
  triggerFlow(
    cardId: string,
    tokens: FlowTokens,
    event: HubEvent,
  ): Promise<void>;
}
