import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { dotted, useFormat } from "../../../utils/useFormat";
import AccountSummary from "../moderating/AccountSummary";
import ApplicantDecisions from "../moderating/ApplicantDecisions";
import RestaurantDecisions from "../moderating/RestaurantDecisions";
import RestaurantNotices from "../moderating/RestaurantNotices";
import RestaurantSummary from "../moderating/RestaurantSummary";
import { styles } from "../moderating/styles";

const QueueCard = ({ entry: { kind, since, user, restaurant } }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const date = useFormat().dateOf(since);
    const openAccount = () => navigation.navigate("AdminAccount", { userId: user.id });
    const page = restaurant && (
        <RestaurantSummary
            restaurant={restaurant}
            onPress={() => navigation.navigate("AdminPreview", { restaurantId: restaurant.id })}
        />
    );

    if (kind === "restaurant") {
        return (
            <SectionCard>
                <Stack style={styles.block}>{page}</Stack>
                <SettingsRow
                    icon="person-outline"
                    title={user.displayName}
                    subtitle={user.authSubject}
                    onPress={openAccount}
                />
                <Stack gap={8} style={styles.block}>
                    <RestaurantNotices restaurant={restaurant} />
                    <Text variant="caption">{t("admin.submitted", { date })}</Text>
                    <RestaurantDecisions restaurant={restaurant} small />
                </Stack>
            </SectionCard>
        );
    }
    return (
        <SectionCard>
            <Stack style={styles.block}>
                <AccountSummary user={user} onPress={openAccount} />
            </Stack>
            {page && <Stack style={styles.block}>{page}</Stack>}
            <Stack gap={8} style={styles.block}>
                <Text variant="caption">
                    {dotted(
                        t("admin.joined", { date }),
                        kind === "manager" && !restaurant && t("admin.noRestaurant"),
                    )}
                </Text>
                <ApplicantDecisions user={user} />
            </Stack>
        </SectionCard>
    );
};

export default QueueCard;
