// Writes docs/openapi.generated.json from the routes' own schemas.
import { writeFileSync } from "node:fs";
import { OPENAPI_FILE, openApiText } from "./openApi.js";

writeFileSync(OPENAPI_FILE, await openApiText());
