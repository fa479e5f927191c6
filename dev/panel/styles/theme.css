:root {
  --background: light-dark(#ecf1f3, #171717);
  --surface: light-dark(#ffffff, #252525);
  --tint: light-dark(#dff2ff, #24384a);
  --separator: light-dark(#e3eaef, #33383c);
  --text: light-dark(#111418, #ffffff);
  --muted-text: light-dark(#5d5d5d, #a9b0ba);
  --accent: #0091ff;
  --accent-text: light-dark(#006bc9, #5dbfff);
  --primary: #0074db;
  --danger-text: light-dark(#c62828, #ff8a8a);
  --danger-fill: light-dark(#f9e4e4, #3a2020);

  color-scheme: light dark;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: linear-gradient(
    160deg,
    light-dark(#abebeb, #177f86) 100px,
    light-dark(#78d0ff, #12679a) 400px,
    light-dark(#c8faf2, #1b1e24) 950px,
    light-dark(#c2ebf2, #1f2929) 1500px
  );
  color: var(--text);
  font:
    15px/1.4 Rubik-Regular,
    sans-serif;
}

h1 {
  font: 22px/1.25 Rubik-SemiBold;
}

h2,
h3 {
  font: 16px/1.4 Rubik-SemiBold;
}

strong {
  font-family: Rubik-Medium;
  font-weight: normal;
}

small,
.muted {
  color: var(--muted-text);
  font-size: 13px;
}

:focus-visible {
  outline: 2px solid var(--accent);
}
