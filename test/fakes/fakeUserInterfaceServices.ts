import type {
  Clipboard,
  ConfirmationOptions,
  DeviceLocale,
  Dialogs,
  SystemLinks,
} from '../../src/lib/services/AppServices';

export class FakeClipboard implements Clipboard {
  text = '';

  async getText(): Promise<string> {
    return this.text;
  }
}

export class FakeDeviceLocale implements DeviceLocale {
  languageTags = ['en-GB'];
  is24HourClock = true;

  getLanguageTags(): string[] {
    return this.languageTags;
  }

  uses24HourClock(): boolean {
    return this.is24HourClock;
  }
}

export class FakeDialogs implements Dialogs {
  /** The user's answer to each confirmation. */
  isConfirmed = true;
  readonly confirmations: ConfirmationOptions[] = [];

  async confirmDestructiveAction(
    options: ConfirmationOptions,
  ): Promise<boolean> {
    this.confirmations.push(options);
    return this.isConfirmed;
  }
}

export class FakeSystemLinks implements SystemLinks {
  readonly openedLinks: ('appSettings' | 'healthApp')[] = [];

  async openAppSettings(): Promise<void> {
    this.openedLinks.push('appSettings');
  }

  async openHealthApp(): Promise<void> {
    this.openedLinks.push('healthApp');
  }
}
