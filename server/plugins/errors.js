import { LIMITS } from "@soraseki/domain/limits.js";
import { explainIssue } from "@soraseki/domain/schemas/issues.js";
import fastifyPlugin from "fastify-plugin";
import { ZodError } from "zod";
import { notFound, Refusal, refusal } from "../http/refusal.js";
import { languageOf } from "./language.js";

const bodyTooLarge = refusal(413, "bodyTooLarge", {
    en: `A request can be at most ${LIMITS.jsonBytes / 1024} KB.`,
    ja: `送信できるデータは${LIMITS.jsonBytes / 1024}KBまでです。`,
});

const serverError = refusal(500, "serverError", {
    en: "Something went wrong on our side. Please try again.",
    ja: "サーバーでエラーが発生しました。もう一度お試しください。",
});

const storageBusy = refusal(503, "storageBusy", {
    en: "The server is busy, and nothing was changed. Please try again.",
    ja: "サーバーが混み合っています。変更は行われていません。もう一度お試しください。",
});

const storageFull = refusal(507, "storageFull", {
    en: "The server's storage is full, and nothing was changed. Please try again later.",
    ja: "サーバーの空き容量がありません。変更は行われていません。しばらくしてからお試しください。",
});

const BY_ERROR_CODE = {
    FST_ERR_CTP_BODY_TOO_LARGE: bodyTooLarge,
    FST_ERR_MAX_PARAM_LENGTH: notFound,
    SQLITE_BUSY: storageBusy,
    SQLITE_FULL: storageFull,
    ENOSPC: storageFull,
};

const asRefusal = (error) => {
    if (error instanceof Refusal) return error;
    if (error.code in BY_ERROR_CODE) return BY_ERROR_CODE[error.code]();
    if (error.statusCode < 500) {
        return new Refusal(error.statusCode, "badRequest", {
            en: error.message,
            ja: `リクエストを読み取れませんでした（${error.message}）`,
        });
    }
    return serverError();
};

const describeInvalidInput = ({ issues, validationContext }, language) => {
    const fields = {};
    for (const issue of issues.slice(0, 20)) {
        fields[issue.path.join(".") || validationContext] ??= explainIssue(issue, language);
    }
    const sentences = Object.entries(fields).map(([name, problem]) => `${name}: ${problem}`);
    return { code: "invalidInput", message: sentences.join("; "), fields };
};

// Also answers for a URL that the router cannot read, when no plugin has seen the request.
export const sendError = (error, request, reply) => {
    const language = languageOf(request);
    if (error instanceof ZodError) {
        return reply.code(400).send(describeInvalidInput(error, language));
    }
    const { status, code, wording } = asRefusal(error);
    if (status >= 500) request.log.error({ err: error });
    return reply.code(status).send({ code, message: wording[language] });
};

export default fastifyPlugin(async (app) => {
    app.setErrorHandler(sendError);
    app.setNotFoundHandler(() => {
        throw notFound();
    });
});
