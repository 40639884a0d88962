import { useTranslation } from "react-i18next";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { useFormat } from "../../../utils/useFormat";

const Consequences = ({ restaurants, upcomingBookings, pointsBalance, activeVouchers }) => {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <SectionCard title={t("account.deletion.heading")}>
            {restaurants.map((restaurant) => (
                <SettingsRow
                    key={restaurant.id}
                    icon="storefront-outline"
                    title={t("account.deletion.restaurant", { name: format.name(restaurant) })}
                    subtitle={t("account.deletion.restaurantNote", {
                        count: restaurant.upcomingBookings,
                    })}
                />
            ))}
            {upcomingBookings > 0 && (
                <SettingsRow
                    icon="calendar-outline"
                    title={t("account.deletion.bookings", { count: upcomingBookings })}
                    subtitle={t("account.deletion.bookingsNote")}
                />
            )}
            {pointsBalance + activeVouchers > 0 && (
                <SettingsRow
                    icon="sparkles-outline"
                    title={t("account.deletion.points")}
                    subtitle={t("account.deletion.pointsNote", {
                        points: format.number(pointsBalance),
                        vouchers: activeVouchers,
                    })}
                />
            )}
            <SettingsRow
                icon="person-outline"
                title={t("account.deletion.details")}
                subtitle={t("account.deletion.detailsNote")}
            />
        </SectionCard>
    );
};

export default Consequences;
