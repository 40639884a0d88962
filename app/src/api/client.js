import { create, isCancel } from "axios";
import { i18n } from "../locales";
import { followServerClock } from "../stores/clock";
import { expireSession, useSession } from "../stores/session";

// Every failed call rejects with one of these, and its `message` can be shown as it is.
class ApiError extends Error {
    constructor(response) {
        const isOffline = !response || response.status >= 500;
        super(
            isOffline
                ? i18n.t("common.noConnection")
                : (response.data?.message ?? i18n.t("common.refused")),
        );
        const { code, fields } = response?.data ?? {};
        Object.assign(this, { isOffline, status: response?.status, code, fields });
    }
}

const currentAuthorization = () => {
    const { token } = useSession.getState();
    return token && `Bearer ${token}`;
};

// Calls resolve to the response's body.
export const client = create({ timeout: 10_000 });

client.interceptors.request.use((request) => {
    request.headers.set({
        Authorization: currentAuthorization(),
        "Accept-Language": i18n.language,
    });
    return request;
});

client.interceptors.response.use(
    ({ headers, data }) => {
        // Public Wi-Fi may answer in the API's place, with its own sign-in page.
        if (headers["content-type"]?.includes("html")) throw new ApiError();
        followServerClock(Date.parse(headers.date));
        return data;
    },
    (error) => {
        if (isCancel(error)) throw error;
        const sent = error.config?.headers.Authorization;
        if (error.response?.status === 401 && sent && sent === currentAuthorization())
            expireSession();
        throw new ApiError(error.response);
    },
);

export const sentOnce = (key) => ({ headers: { "Idempotency-Key": key } });
