import { LANGUAGES } from "@soraseki/domain/languages.js";
import fastifyPlugin from "fastify-plugin";
import Negotiator from "negotiator";

export const languageOf = ({ raw }) => new Negotiator(raw).language(LANGUAGES) ?? LANGUAGES[0];

export default fastifyPlugin(async (app) => {
    app.decorateRequest("language", {
        getter() {
            return languageOf(this);
        },
    });
});
