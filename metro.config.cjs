const { getDefaultConfig } = require("expo/metro-config");

// In a workspace root Expo watches only the workspaces, which leaves out the app itself.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [__dirname] };
