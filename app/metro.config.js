const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A compiled DOM component holds its absolute path, so two checkouts on one machine must not share Metro's cache.
module.exports = { ...config, cacheVersion: config.projectRoot };
