// Native settings come from the development build, which is made from the repository root.
const { name, slug, scheme, version, platforms, userInterfaceStyle } =
  require('../../app.json').expo;

module.exports = { name, slug, scheme, version, platforms, userInterfaceStyle };
