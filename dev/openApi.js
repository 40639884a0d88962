import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import swagger from "@fastify/swagger";
import { buildServer } from "@soraseki/server/app.js";
import { openDatabase } from "@soraseki/server/db/open.js";
import { z } from "zod";

export const OPENAPI_FILE = join(import.meta.dirname, "../docs/openapi.generated.json");

const { version } = createRequire(import.meta.url)("../package.json");

// A codec's input side is its form on the wire, in responses too.
const described = (schema) => {
    const { $schema, ...description } = z.toJSONSchema(schema, {
        io: "input",
        unrepresentable: "any",
        // A named format says it all, without the long pattern behind it.
        override: ({ jsonSchema }) => jsonSchema.format && delete jsonSchema.pattern,
    });
    return description;
};

const describeEach = (schemas) =>
    Object.fromEntries(
        Object.entries(schemas).map(([name, schema]) => [
            name,
            name === "204" ? { type: "null" } : described(schema),
        ]),
    );

const refusal = z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
});

const describeRoute = ({ url, route: { config }, schema: { summary, response, ...request } }) => ({
    url,
    schema: {
        summary,
        description: `Access: ${config.access}`,
        tags: [url.split("/")[1]],
        security: config.access === "public" ? [] : [{ token: [] }],
        ...describeEach(request),
        response: describeEach({ ...response, default: refusal }),
    },
});

// One path a line keeps the file small and its changes readable.
export const openApiText = async () => {
    const app = buildServer({
        db: openDatabase(":memory:"),
        photoFolder: tmpdir(),
        beforeRoutes: (server) =>
            server.register(swagger, {
                openapi: {
                    openapi: "3.1.0",
                    info: { title: "Soraseki API", version },
                    components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
                },
                transform: describeRoute,
            }),
    });
    await app.ready();
    const text = JSON.stringify(app.swagger());
    await app.close();
    return `${text.replace(/(?<=[{,])(?="\/[^"]*":\{)/g, "\n")}\n`;
};
