import { LANGUAGES } from "@soraseki/domain/languages.js";
import fastifyPlugin from "fastify-plugin";
import Negotiator from "negotiator";

export default fastifyPlugin(async (app) => {
    app.decorateRequest("language", {
        getter() {
            return new Negotiator(this.raw).language(LANGUAGES) ?? LANGUAGES[0];
        },
    });
});
