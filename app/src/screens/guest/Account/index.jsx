import { useTranslation } from "react-i18next";
import Screen from "../../../components/molecules/Screen/Screen";

const Account = () => {
    const { t } = useTranslation();
    return <Screen isTab title={t("common.tabs.Account")} />;
};

export default Account;
