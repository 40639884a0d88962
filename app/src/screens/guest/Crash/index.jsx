import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import Screen from "../../../components/molecules/Screen/Screen";

const Crash = ({ resetErrorBoundary }) => {
    const { t } = useTranslation();
    return (
        <Screen isTab title={t("common.appName")}>
            <EmptyState
                icon="rainy-outline"
                title={t("common.crashed")}
                message={t("common.crashedMessage")}
                action={{ title: t("common.startAgain"), onPress: resetErrorBoundary }}
            />
        </Screen>
    );
};

export default Crash;
