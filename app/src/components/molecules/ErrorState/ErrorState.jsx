import { useTranslation } from "react-i18next";
import EmptyState from "../EmptyState/EmptyState";

const ErrorState = ({ error, onRetry }) => {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon={error.isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
            title={t(error.isOffline ? "common.noConnection" : "common.couldNotLoad")}
            message={error.isOffline ? t("common.checkConnection") : error.message}
            action={{ title: t("common.retry"), icon: "refresh", onPress: onRetry }}
        />
    );
};

export default ErrorState;
