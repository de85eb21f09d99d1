const { expo } = require("../app.json");

// Native settings come from the development build, which is made from the root project.
module.exports = {
  ...expo,
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single", favicon: "../assets/favicon.png" },
};
