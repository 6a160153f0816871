// These packages ship untranspiled sources or ES modules for React Native.
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "@reduxjs",
  "@shopify/flash-list",
  "react-redux",
  "immer",
  "d3-",
  "internmap",
  "uuid",
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/app/*.test.jsx"],
  setupFilesAfterEnv: ["<rootDir>/test/app/support/timers.js", "<rootDir>/test/app/support/nativeModules.js"],
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "react-native-(reanimated|worklets)/plugin/",
  ],
});

export default {
  projects: ["ios", "android"].map(createProject),
  maxWorkers: 4,
  testSequencer: "<rootDir>/test/app/support/SlowestFirstSequencer.js",
  testTimeout: 300000,
};
