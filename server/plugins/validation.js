import fastifyPlugin from "fastify-plugin";
import { serializerCompiler } from "fastify-type-provider-zod";

export default fastifyPlugin(async (app) => {
    // Passes zod's own error on, so that its issues can be worded in the caller's language.
    app.setValidatorCompiler(({ schema }) => (input) => {
        const { data, error } = schema.safeParse(input ?? {}, { reportInput: true });
        return error ? { error } : { value: data };
    });
    app.setSerializerCompiler(serializerCompiler);

    // Many clients label every POST as JSON, also those with nothing to send.
    const parseJson = app.getDefaultJsonParser("error", "error");
    app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
        parseJson(request, body || "{}", done),
    );
});
