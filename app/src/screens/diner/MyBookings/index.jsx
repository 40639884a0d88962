import { useTranslation } from "react-i18next";
import Screen from "../../../components/molecules/Screen/Screen";

const MyBookings = () => {
    const { t } = useTranslation();
    return <Screen isTab title={t("common.tabs.Bookings")} />;
};

export default MyBookings;
