import { useTranslation } from "react-i18next";
import Stack from "../../../components/atoms/Stack/Stack";
import Page from "../../../components/molecules/Page/Page";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { useAdminRecord } from "../../../queries/admin";
import AccountSummary from "../moderating/AccountSummary";
import AdminScreen from "../moderating/AdminScreen";
import { KIND_ICONS, KINDS_ON_A_PAGE } from "../moderating/kinds";
import RestaurantDecisions from "../moderating/RestaurantDecisions";
import RestaurantNotices from "../moderating/RestaurantNotices";
import { standingOf } from "../moderating/restaurantStanding";
import RestaurantSummary from "../moderating/RestaurantSummary";
import { styles } from "../moderating/styles";
import TrendingRow from "../moderating/TrendingRow";

const AdminRestaurant = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { restaurantId } = route.params;
    const query = useAdminRecord("restaurants", restaurantId);
    const open = (screen, params) => navigation.push(screen, { restaurantId, ...params });

    const page = (restaurant) => (
        <Page
            onRefresh={query.refetch}
            footer={
                standingOf(restaurant).decisions.length > 0 && (
                    <RestaurantDecisions restaurant={restaurant} />
                )
            }
        >
            <SectionCard>
                <Stack style={styles.block}>
                    <RestaurantSummary restaurant={restaurant} />
                    <RestaurantNotices restaurant={restaurant} />
                </Stack>
                {restaurant.status === "live" && <TrendingRow restaurant={restaurant} />}
            </SectionCard>
            <SectionCard title={t("admin.views.restaurant")}>
                <SettingsRow
                    icon="eye-outline"
                    title={t("admin.preview")}
                    subtitle={t("admin.previewNote")}
                    onPress={() => open("AdminPreview")}
                />
                {KINDS_ON_A_PAGE.map((kind) => (
                    <SettingsRow
                        key={kind}
                        icon={KIND_ICONS[kind]}
                        title={t(`admin.kinds.${kind}`)}
                        onPress={() => open("AdminContent", { view: "restaurant", kind })}
                    />
                ))}
            </SectionCard>
            {restaurant.manager && (
                <SectionCard title={t("admin.managedBy")}>
                    <Stack style={styles.block}>
                        <AccountSummary
                            user={restaurant.manager}
                            onPress={() =>
                                navigation.push("AdminAccount", { userId: restaurant.managerId })
                            }
                        />
                    </Stack>
                </SectionCard>
            )}
        </Page>
    );

    return (
        <AdminScreen title={t("admin.restaurant")}>
            <QueryView query={query}>{page}</QueryView>
        </AdminScreen>
    );
};

export default AdminRestaurant;
