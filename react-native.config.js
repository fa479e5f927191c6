module.exports = {
  // Each font is also a resource of the Xcode target and an entry of UIAppFonts, which check:ios verifies.
  assets: ['./src/assets/fonts'],
};
