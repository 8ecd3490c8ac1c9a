const config = require("@townmend/mobile/app.config.js");

const inMobile = (path) => `../../mobile/${path}`;

// This root runs only in browsers and Expo Go, so it leaves out what a native build is made from.
module.exports = {
  ...config,
  icon: inMobile(config.icon),
  web: { ...config.web, favicon: inMobile(config.web.favicon) },
  android: {},
  ios: {},
  plugins: [],
};
