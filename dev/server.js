import { runCommand } from "@soraseki/server/commands/runCommand.js";
import { startDevApi } from "./devApi.js";

await runCommand(startDevApi);
