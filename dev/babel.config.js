// Expo looks for Babel's configuration only in its own project directory.
module.exports = require("../babel.config");
