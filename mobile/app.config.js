const { version } = require("./package.json");

module.exports = {
  name: "Townmend",
  slug: "townmend",
  scheme: "townmend",
  version,
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  experiments: { baseUrl: "/app" },
  extra: { apiUrl: process.env.API_URL },
};
