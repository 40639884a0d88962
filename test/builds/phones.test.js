import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { TEST_PASSWORD } from "@soraseki/dev/logins.js";
import { exportFolder, runExpo } from "../support/expoCli.js";

const SETTINGS = { API_URL: "https://api.example.com/", GOOGLE_MAPS_ANDROID_KEY: "android-key" };

test("the production entry bundles for iOS and Android with nothing from dev/", async () => {
    await runExpo("app", "export --no-bytecode --no-minify --source-maps", SETTINGS);
    const read = (file) => readFileSync(join(exportFolder("app"), file), "utf8");
    const { fileMetadata } = JSON.parse(read("metadata.json"));
    for (const platform of ["ios", "android"]) {
        const { bundle } = fileMetadata[platform];
        const { sources } = JSON.parse(read(`${bundle}.map`));
        assert.ok(sources.includes("/app/device/tokenStore.js"));
        assert.deepEqual(
            sources.filter((path) => /^\/(dev|test|server)\/|leaflet/.test(path)),
            [],
        );
        assert.equal(read(bundle).includes(TEST_PASSWORD), false);
    }
});

test("the phone builds take their settings, and ask only for the permissions they use", async () => {
    const { stdout } = await runExpo("app", "config --type introspect --json", SETTINGS);
    const { extra, ios, locales, _internal } = JSON.parse(stdout);
    assert.equal(extra.apiUrl, "https://api.example.com");

    const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
    assert.deepEqual(reasons.sort(), [
        "NSLocationWhenInUseUsageDescription",
        "NSPhotoLibraryUsageDescription",
    ]);
    for (const key of reasons) assert.match(locales.ja.ios[key], /使用します/);

    const { manifest } = _internal.modResults.android.manifest;
    const asked = manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove");
    assert.deepEqual(asked.map(({ $ }) => $["android:name"].split(".").at(-1)).sort(), [
        "ACCESS_COARSE_LOCATION",
        "ACCESS_FINE_LOCATION",
        "INTERNET",
        "VIBRATE",
    ]);
    assert.match(JSON.stringify(manifest.application), /android-key/);
});
