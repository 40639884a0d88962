import { defineConfig } from "@playwright/test";
import { launchOptions } from "./support/chromium.js";

export default defineConfig({
    testMatch: ["acceptance/*.spec.js", "screens/*.spec.js"],
    outputDir: "../test-results",
    globalSetup: "./support/buildWebApp.js",
    fullyParallel: true,
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    forbidOnly: true,
    reporter: "list",
    use: { launchOptions, actionTimeout: 30_000, screenshot: "only-on-failure" },
});
