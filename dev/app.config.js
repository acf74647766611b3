const path = require("node:path");

const { getConfig } = require("expo/config");

const { name, slug, version, scheme, userInterfaceStyle, extra } = getConfig(
  path.join(__dirname, ".."),
  { skipPlugins: true },
).exp;

// The root's native settings and plugins belong to the development build, not to this bundle.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  extra: { ...extra, router: { sitemap: false } },
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
  experiments: { reactCompiler: true },
};
