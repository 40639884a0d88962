import { useTranslation } from "react-i18next";
import Screen from "../../../components/molecules/Screen/Screen";

const Saved = () => {
    const { t } = useTranslation();
    return <Screen isTab title={t("common.tabs.Saved")} />;
};

export default Saved;
