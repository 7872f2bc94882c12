const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp: config } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

module.exports = {
  name: `${config.name} dev`,
  slug: `${config.slug}-dev`,
  version: config.version,
  orientation: config.orientation,
  userInterfaceStyle: config.userInterfaceStyle,
  ios: config.ios,
  platforms: [...config.platforms, 'web'],
  web: { favicon: '../assets/icon.png' },
};
