const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro caches modules with these values inlined, so a new address must invalidate the cache.
config.cacheVersion = `${process.env.EXPO_PUBLIC_API_URL} ${process.env.EXPO_PUBLIC_PORTAL_URL}`;

module.exports = config;
