import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const optionsWith = (settings) => ({ env: { PORT: "0", ...settings } });

export const temporaryFolder = (test) => {
    const folder = mkdtempSync(join(tmpdir(), "soraseki-test-"));
    test.after(() => rmSync(folder, { recursive: true }));
    return folder;
};

// Runs one of the project's scripts to its end.
export const runProgram = (command, settings) =>
    new Promise((resolve) => {
        execFile(process.execPath, command, optionsWith(settings), (error, stdout, stderr) =>
            resolve({ code: error?.code ?? 0, output: stdout + stderr }),
        );
    });

// Starts a server in a process of its own, and waits for it to print its address.
export const startProgram = async (command, settings) => {
    const child = spawn(process.execPath, command, optionsWith(settings));
    const closed = once(child, "close");
    let output = "";
    const url = await new Promise((resolve, reject) => {
        const read = (chunk) => {
            output += chunk;
            const address = String(chunk).match(/http:\/\/127\.0\.0\.1:\d+/);
            if (address) resolve(address[0]);
        };
        child.stdout.on("data", read);
        child.stderr.on("data", read);
        closed.then(() => reject(new Error(`The server stopped: ${output}`)));
    });
    return {
        url,
        output: () => output,
        // Gives the exit code.
        stop: async (signal = "SIGTERM") => {
            child.kill(signal);
            return (await closed)[0];
        },
    };
};
