import { useTranslation } from "react-i18next";
import Screen from "../../../components/molecules/Screen/Screen";

const MapSearch = () => {
    const { t } = useTranslation();
    return <Screen isTab title={t("common.tabs.Map")} />;
};

export default MapSearch;
