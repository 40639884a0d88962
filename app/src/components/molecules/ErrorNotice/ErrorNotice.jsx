import { useTranslation } from "react-i18next";
import Notice from "../Notice/Notice";

// A failed call, shown in place: "No connection", or the server's own message.
const ErrorNotice = ({ error, onRetry, style }) => {
    const { t } = useTranslation();
    if (!error) return null;
    const { isOffline, status, code, message } = error;
    // A refusal with no code came from a proxy, not from one of the API's rules.
    const mayPass = isOffline || status === 429 || !code;
    return (
        <Notice
            tone="danger"
            icon={isOffline ? "cloud-offline-outline" : undefined}
            title={isOffline ? t("common.noConnection") : message}
            action={mayPass && onRetry && { title: t("common.retry"), onPress: onRetry }}
            style={style}
        />
    );
};

export default ErrorNotice;
