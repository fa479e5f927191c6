/* iOS finds a bundled font by its PostScript name, so each weight is a family of its own. */

@font-face {
  font-family: Rubik-Regular;
  src: url('../../src/assets/fonts/Rubik-Regular.ttf');
}

@font-face {
  font-family: Rubik-Medium;
  src: url('../../src/assets/fonts/Rubik-Medium.ttf');
}

@font-face {
  font-family: Rubik-SemiBold;
  src: url('../../src/assets/fonts/Rubik-SemiBold.ttf');
}

@font-face {
  font-family: Rubik-Bold;
  src: url('../../src/assets/fonts/Rubik-Bold.ttf');
}
