import { useTranslation } from "react-i18next";
import Screen from "../../../components/molecules/Screen/Screen";

const Home = () => {
    const { t } = useTranslation();
    return <Screen isTab title={t("common.tabs.Home")} />;
};

export default Home;
