import { useTranslation } from "react-i18next";
import Notice from "../Notice/Notice";

// A failed call, shown in place: "No connection" with Retry, or the server's own message.
const ErrorNotice = ({ error, onRetry, style }) => {
    const { t } = useTranslation();
    if (!error) return null;
    if (!error.isOffline) return <Notice tone="danger" title={error.message} style={style} />;
    return (
        <Notice
            tone="danger"
            icon="cloud-offline-outline"
            title={t("common.noConnection")}
            action={onRetry && { title: t("common.retry"), onPress: onRetry }}
            style={style}
        />
    );
};

export default ErrorNotice;
