import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const inApp = (...folders) => folders.map((folder) => `./app/src/${folder}`);
const dataLayers = inApp("queries", "stores", "api");

const importDirections = [
    { target: ["./app", "./server", "./domain"], from: ["./dev", "./test", "./bench", "./tools"] },
    { target: ["./app", "./domain"], from: "./server" },
    { target: ["./server", "./domain"], from: "./app" },
    { target: "./app/src", from: "./app/device", message: "Only an entry imports device/." },
    {
        target: [...inApp("screens", "components"), ...dataLayers],
        from: inApp("navigation", "notifications"),
    },
    { target: [...inApp("components", "hooks"), ...dataLayers], from: inApp("screens") },
    { target: inApp("screens"), from: inApp("api"), message: "Go through queries/." },
    {
        target: inApp("components"),
        from: [...dataLayers, ...inApp("hooks")],
        message: "Components take props.",
    },
    { target: inApp("components/atoms"), from: inApp("components/molecules") },
    {
        target: inApp("theme", "utils"),
        from: [...inApp("components", "hooks", "screens", "navigation"), ...dataLayers],
    },
    { target: "./server/features/*/routes.js", from: "./server/features/*/*[sS]ql.js" },
    { target: "./server/features/*/*[sS]ql.js", from: "./server/features/*/*[aA]ctions.js" },
    { target: "./server/features/*/*.js", from: "./server/features/*/routes.js" },
];

// Node and Chromium have these, so no test would notice that phones do not.
const missingFromHermes = [
    { property: "toSorted" },
    { property: "groupBy" },
    { property: "toArray", allowObjects: ["Children"] },
    { property: "formatRange" },
    { object: "Array", property: "fromAsync" },
    { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
].map((use) => ({ ...use, message: "Hermes, the phones' engine, lacks it." }));

export default defineConfig([
    globalIgnores(["**/dist", "**/.expo", "**/.cache", "test-results", "app/android", "app/ios"]),
    expo,
    {
        languageOptions: { ecmaVersion: "latest" },
        rules: {
            "import/no-cycle": ["error", { ignoreExternal: true, disableScc: true }],
            "import/no-restricted-paths": [
                "error",
                { basePath: import.meta.dirname, zones: importDirections },
            ],
            eqeqeq: ["error", "always", { null: "ignore" }],
            "prefer-const": "error",
            // Playwright reads a fixture's needs from its pattern, also when it has none.
            "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
        },
    },
    {
        ignores: ["app/src/**", "app/device/**", "domain/**"],
        languageOptions: { globals: globals.node },
    },
    {
        files: ["app/**/*.js?(x)", "domain/**/*.js"],
        rules: { "no-restricted-properties": ["error", ...missingFromHermes] },
    },
    // The generators install their own packages, and only when someone runs them.
    { files: ["tools/**"], rules: { "import/no-unresolved": "off" } },
]);
