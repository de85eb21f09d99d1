const path = require("node:path");
const { getConfig } = require("expo/config");

const { name, slug, version, scheme, userInterfaceStyle } = getConfig(
  path.join(__dirname, ".."),
).exp;

// Native settings come from the development build, which is made from the root project.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single", favicon: "../assets/favicon.png" },
};
