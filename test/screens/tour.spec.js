import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "@playwright/test";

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
