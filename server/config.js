import { join } from "node:path";
import { z } from "zod";

const proxy = z.union(
    [z.literal("loopback"), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
    'Give the proxy\'s address, its CIDR range or "loopback"',
);

const configSchema = z
    .object({
        PORT: z.coerce.number().int().min(0).max(65535).default(3000),
        HOST: z.string().default("127.0.0.1"),
        DATA_DIR: z.string().default(join(import.meta.dirname, "../data")),
        LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("info"),
        TRUST_PROXY: z
            .string()
            .transform((list) => list.split(",").map((entry) => entry.trim()))
            .pipe(z.array(proxy))
            .optional(),
        SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
        MAIL_FROM: z.string().includes("@").optional(),
        SUPPORT_EMAIL: z.email().optional(),
    })
    .refine(
        ({ SMTP_URL, MAIL_FROM }) => !SMTP_URL === !MAIL_FROM,
        "Set both SMTP_URL and MAIL_FROM, or neither",
    );

export const readConfig = (environment) => {
    const given = Object.entries(environment).filter(([, setting]) => setting !== "");
    const { data, error } = configSchema.safeParse(Object.fromEntries(given));
    if (error) throw new Error(`Invalid settings:\n${z.prettifyError(error)}`);
    return data;
};
