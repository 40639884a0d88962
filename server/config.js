import { join } from "node:path";
import { z } from "zod";

const configSchema = z.object({
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    HOST: z.string().default("127.0.0.1"),
    DATA_DIR: z.string().default(join(import.meta.dirname, "../data")),
    LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("info"),
});

export const readConfig = (environment) => {
    const given = Object.entries(environment).filter(([, setting]) => setting !== "");
    const { data, error } = configSchema.safeParse(Object.fromEntries(given));
    if (error) throw new Error(`Invalid settings:\n${z.prettifyError(error)}`);
    return data;
};
