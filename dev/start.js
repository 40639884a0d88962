import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { runCommand } from "@soraseki/server/commands/runCommand.js";
import { startDevApi } from "./devApi.js";
import { EXPO_CLI, OFFLINE_EXPO } from "./expo.js";
import { TEST_LOGINS, TEST_PASSWORD } from "./logins.js";

const APP_PORT = process.env.APP_PORT || "8081";

// With no terminal to ask in, Expo would meet a busy port by quietly not starting.
const claimAppPort = async () => {
    const probe = createServer().listen(APP_PORT, "localhost");
    await once(probe, "listening").catch(() => {
        throw new Error(
            `Port ${APP_PORT} is busy. Stop what is using it, or set APP_PORT to a free one.`,
        );
    });
    await once(probe.close(), "close");
};

const startExpo = (apiUrl) => {
    const expo = spawn(
        process.execPath,
        [EXPO_CLI, "start", import.meta.dirname, "--web", "--localhost", "--port", APP_PORT],
        {
            stdio: ["ignore", "inherit", "inherit"],
            env: { ...process.env, ...OFFLINE_EXPO, EXPO_PUBLIC_API_URL: apiUrl },
        },
    );
    // Neither outlives the other.
    process.on("exit", () => expo.kill());
    expo.on("exit", (code) => process.exit(code ?? 0));
};

await runCommand(async (config) => {
    await claimAppPort();
    startExpo(await startDevApi(config));
    console.log(
        `App: http://localhost:${APP_PORT} (the first load builds it, which takes a moment)`,
    );
    console.log(`\nTest logins, all with the password ${TEST_PASSWORD}:`);
    for (const { email } of Object.values(TEST_LOGINS)) console.log(`  ${email}`);
});
