const expoPreset = require("jest-expo/jest-preset");

const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@data/(.*)$": "<rootDir>/data/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
};
const roots = ["src", "test", "scripts", "data"].map((directory) => `<rootDir>/${directory}`);

module.exports = {
  testTimeout: 120000,
  globalSetup: "<rootDir>/test/globalSetup.js",
  projects: [
    {
      displayName: "logic",
      roots,
      moduleNameMapper,
      testMatch: ["**/*.test.ts"],
      testEnvironment: "<rootDir>/test/timeZoneEnvironment.js",
      transform: { "\\.[jt]sx?$": expoPreset.transform["\\.[jt]sx?$"] },
    },
    {
      displayName: "app",
      preset: "jest-expo",
      roots,
      moduleNameMapper: {
        ...moduleNameMapper,
        // Metro bundles the source. In the CommonJS build, Babel cannot find the worklets.
        "^react-native-gesture-handler/ReanimatedSwipeable$":
          "react-native-gesture-handler/src/components/ReanimatedSwipeable",
      },
      // Timers and animations then advance only inside `act`.
      fakeTimers: {
        enableGlobally: true,
        doNotFake: ["nextTick", "setImmediate", "queueMicrotask"],
      },
      testMatch: ["**/*.test.tsx"],
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace("(?!(", "(?!(sonner-native|@shopify/flash-list|"),
      ),
    },
  ],
};
