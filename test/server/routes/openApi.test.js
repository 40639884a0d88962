import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { OPENAPI_FILE, openApiText } from "@soraseki/dev/openApi.js";

test("the OpenAPI document matches the routes", async () => {
    assert.ok(readFileSync(OPENAPI_FILE, "utf8") === (await openApiText()), "Run npm run openapi");
});
