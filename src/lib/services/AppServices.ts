import type {HubClient} from '../../api/HubClient';
import type {HealthSource} from '../health/HealthSource';
import type {Clock} from './Clock';
import type {Unsubscribe} from './Unsubscribe';

export interface Keychain {
  /** Resolves null if no URL is stored. Rejects if the keychain is inaccessible. */
  getSyncUrl(): Promise<string | null>;
  /** Deletes the stored URL and then inserts `url`, so a rejection can leave the keychain empty. */
  setSyncUrl(url: string): Promise<void>;
  deleteSyncUrl(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type BackgroundRefreshStatus = 'available' | 'denied' | 'restricted';

export interface BackgroundScheduler {
  /**
   * Registers `task` with a minimum interval, replacing an earlier registration. The system task
   * is finished when `task` settles. Resolves even if Background App Refresh is off.
   */
  scheduleTask(
    intervalMinutes: number,
    task: () => Promise<void>,
  ): Promise<void>;
  cancelTask(): Promise<void>;
  getRefreshStatus(): Promise<BackgroundRefreshStatus>;
  /** Runs `operation` under a UIKit background task, which gives it about 30 s after the user leaves the app. */
  runWithBackgroundTime(operation: () => Promise<void>): Promise<void>;
}

export interface NetworkStatus {
  /** Reads the current status, never a cached one. An unknown status counts as connected. */
  isConnected(): Promise<boolean>;
  /** `listener` can also be called on subscription, and with an unchanged value. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppStateSource {
  /** False in the background, and while a system alert covers the app. */
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface Clipboard {
  /** Resolves an empty string if the clipboard has no text or the user refuses the paste. */
  getText(): Promise<string>;
}

export interface DeviceLocale {
  /** Returns BCP 47 tags in the user's order of preference, such as `['nb-NO', 'en-GB']`. */
  getLanguageTags(): string[];
  uses24HourClock(): boolean;
}

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface Dialogs {
  /** Shows the system alert. Resolves true if the user confirms. */
  confirmDestructiveAction(options: ConfirmationOptions): Promise<boolean>;
}

export interface SystemLinks {
  openAppSettings(): Promise<void>;
  openHealthApp(): Promise<void>;
}

export type ColorScheme = 'light' | 'dark';
export type ThemePreference = 'system' | ColorScheme;

export interface AppearanceSource {
  /** Returns the device's scheme while the theme preference is `system`. */
  getColorScheme(): ColorScheme;
  /** Applies the preference to what iOS draws: alerts, the keyboard and switches. */
  setThemePreference(theme: ThemePreference): void;
  subscribe(listener: () => void): Unsubscribe;
}

/** Everything outside the app's own logic. An entry point builds one and passes it to `startApp`. */
export interface AppServices {
  healthSource: HealthSource;
  hubClient: HubClient;
  keychain: Keychain;
  storage: KeyValueStorage;
  backgroundScheduler: BackgroundScheduler;
  networkStatus: NetworkStatus;
  appState: AppStateSource;
  clipboard: Clipboard;
  locale: DeviceLocale;
  dialogs: Dialogs;
  systemLinks: SystemLinks;
  appearance: AppearanceSource;
  clock: Clock;
}
