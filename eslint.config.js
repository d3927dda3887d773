const fs = require("node:fs");
const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx"];

/** For each directory of src/, the other directories of src/ that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  services: ["domain", "theme"],
  db: ["domain", "services"],
  queries: ["domain", "services", "db"],
  theme: [],
  hooks: ["domain", "services", "navigation/routes.ts"],
  components: ["domain", "services", "queries", "theme", "hooks", "navigation/routes.ts"],
};
const SCREEN_IMPORTS = [...ALLOWED_IMPORTS.components, "components"];
const screenNames = fs.existsSync("src/screens") ? fs.readdirSync("src/screens") : [];

const createLayerZone = (directory, allowedPaths) => ({
  target: `./src/${directory}`,
  from: "./src",
  except: [directory, ...allowedPaths].map((path) => `./${path}`),
  message: `src/${directory} may import only: ${allowedPaths.join(", ") || "itself"}.`,
});

const layerZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => createLayerZone(layer, allowed)),
  ...screenNames.map((name) => createLayerZone(`screens/${name}`, SCREEN_IMPORTS)),
  { target: "./src", from: ["./dev", "./test", "./scripts", "./e2e"] },
  {
    target: [
      "./src/!(services)/**",
      "./src/*.tsx",
      "./src/services/*.*",
      "./dev/**",
      "./scripts/**",
    ],
    from: "./src/services/device/**",
    message: "Only index.ts imports the device services.",
  },
];

const MISSING_IN_HERMES = "The Hermes version of Expo SDK 57 lacks this API.";

module.exports = defineConfig([
  { ignores: ["assets/generated*/", "dist/", ".cache/", ".expo/", "android/", "ios/"] },
  expoConfig,
  prettierConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // TypeScript checks these, and the plugin's versions parse every dependency.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["src/**", "dev/**", "scripts/**"],
    ignores: TEST_FILES,
    rules: { "import/no-restricted-paths": ["error", { zones: layerZones }] },
  },
  {
    files: ["src/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": ["error", "fetch", "XMLHttpRequest", "WebSocket", "__DEV__"],
      "no-restricted-properties": [
        "error",
        ...["toSorted", "toSpliced", "toReversed", "groupBy", "fromAsync", "isSubsetOf"].map(
          (property) => ({ property, message: MISSING_IN_HERMES }),
        ),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "CallExpression[callee.object.arguments.length=0][callee.object.callee.property.name=/^(keys|values|entries)$/]",
          message: `Iterator helpers: ${MISSING_IN_HERMES}`,
        },
        {
          selector:
            "CallExpression[callee.object.name!='z'][callee.property.name=/^(union|intersection|difference|symmetricDifference)$/]",
          message: `Set operations: ${MISSING_IN_HERMES}`,
        },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: "Pass a stand-in from dev/ instead of branching on the web platform.",
        },
      ],
    },
  },
  {
    files: ["src/domain/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-*", "expo", "expo-*", "@expo/*", "@react-*", "node:*"] },
      ],
    },
  },
]);
