/* The variables and classes that Homey injects into a view, with this project's colors. */

:root {
  --homey-background-color: #ffffff;
  --homey-text-color: #111418;
  --homey-text-color-light: #5d5d5d;
  --homey-line-color: #e3eaef;
}

:root.homey-dark-mode {
  --homey-background-color: #252525;
  --homey-text-color: #ffffff;
  --homey-text-color-light: #a9b0ba;
  --homey-line-color: #33383c;
  color-scheme: dark;
}

body {
  margin: 0;
  background: var(--homey-background-color);
}

.homey-widget,
.homey-pairing {
  padding: 16px;
}
