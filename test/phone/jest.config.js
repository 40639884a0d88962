import { createRequire } from "node:module";

const require = createRequire(import.meta.url);

// These ship syntax that Node cannot run as it is.
const UNCOMPILED = [
    "(jest-)?react-native",
    "@react-native",
    "@?expo",
    "@react-navigation",
    "standard-navigation",
    "@shopify/flash-list",
    "react-error-boundary",
];

const project = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: `${import.meta.dirname}/../..`,
    roots: ["<rootDir>/test/phone"],
    transform: {
        "\\.[jt]sx?$": [
            "babel-jest",
            {
                presets: [require.resolve("babel-preset-expo")],
                caller: { name: "metro", bundler: "metro", platform },
            },
        ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join("|")})`],
    setupFiles: [
        "react-native-gesture-handler/jestSetup.js",
        "<rootDir>/test/phone/nativeMocks.js",
    ],
});

export default { projects: ["ios", "android"].map(project), testTimeout: 240_000 };
