import type {
  AppearanceSource,
  ColorScheme,
  ThemePreference,
} from '../../src/lib/services/AppServices';
import {Emitter} from './Emitter';

export class FakeAppearance extends Emitter<void> implements AppearanceSource {
  themePreference: ThemePreference = 'system';
  private deviceColorScheme: ColorScheme = 'light';

  getColorScheme(): ColorScheme {
    return this.themePreference === 'system'
      ? this.deviceColorScheme
      : this.themePreference;
  }

  setThemePreference(theme: ThemePreference): void {
    this.themePreference = theme;
    this.emitValue();
  }

  setDeviceColorScheme(colorScheme: ColorScheme): void {
    this.deviceColorScheme = colorScheme;
    this.emitValue();
  }
}
