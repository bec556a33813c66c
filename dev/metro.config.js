const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const previewRoot = path.dirname(module.filename);

module.exports = { ...getDefaultConfig(previewRoot), watchFolders: [path.dirname(previewRoot)] };
