import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "@playwright/test";
import { cutOffSideways } from "../tour/cutOff.js";

// The route tables import React Native, which Node cannot load, so names are read as text.
const namesIn = (folder, pattern) =>
    new Set(
        readdirSync(folder).flatMap(
            (file) => readFileSync(join(folder, file), "utf8").match(pattern) ?? [],
        ),
    );

test("every route has a scene in `npm run screenshots`", () => {
    const routes = namesIn("app/src/navigation/routes", /(?<=export default[^]*^ {4})\w+(?=:)/gm);
    expect(routes).toContain("Home");
    expect(namesIn("test/tour/scenes", /(?<=scenesOf\(\s*")\w+/g)).toEqual(routes);
});

test("`npm run screenshots` notices text that is cut off", async ({ page }) => {
    await page.setContent(`
        <style>div { width: 60px } p { width: 200px }</style>
        <p>Fits</p>
        <div style="overflow: hidden"><p>Clipped by its card</p></div>
        <div style="overflow: auto"><p>Scrolls sideways</p></div>
        <p style="margin-left: 100%">Off the screen</p>`);
    expect(await page.evaluate(cutOffSideways)).toEqual(["Clipped by its card", "Off the screen"]);
});
