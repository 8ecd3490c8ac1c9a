module.exports = require("@townmend/mobile/app.config.js");
