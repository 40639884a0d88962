import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Tag from "../../../components/atoms/Tag/Tag";
import Text from "../../../components/atoms/Text/Text";
import HiddenNotice from "../../../components/molecules/HiddenNotice/HiddenNotice";
import Notice from "../../../components/molecules/Notice/Notice";
import ReportCard from "../../../components/molecules/ReportCard/ReportCard";
import { useFormat } from "../../../utils/useFormat";

const PILLS = {
    published: { tone: "success", icon: "checkmark" },
    hidden: { tone: "danger", icon: "eye-off" },
    unlisted: { tone: "pending", icon: "pause" },
};

const OwnReport = ({ report }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const format = useFormat();
    const { restaurantId, restaurant, status, moderationReason, visitDate } = report;
    const isListed = restaurant.status === "live";
    const standing = status === "published" && !isListed ? "unlisted" : status;
    const header = (
        <Row align="flex-start">
            <Stack gap={0} fill>
                <Text variant="strong" numberOfLines={2}>
                    {format.name(restaurant)}
                </Text>
                <Text variant="caption">
                    {t("restaurant.reports.visited", { date: format.fullDate(visitDate) })}
                </Text>
            </Stack>
            <Tag solid title={t(`reports.statuses.${standing}`)} {...PILLS[standing]} />
        </Row>
    );
    return (
        <ReportCard report={report} header={header}>
            <HiddenNotice item={{ hidden: status === "hidden", moderationReason }} />
            {standing === "unlisted" && <Notice tone="pending" message={t("reports.unlisted")} />}
            {isListed && (
                <Button
                    kind="outline"
                    small
                    title={t("reports.seeRestaurant")}
                    onPress={() => navigation.navigate("Restaurant", { restaurantId })}
                />
            )}
        </ReportCard>
    );
};

// The list stays mounted under the editor, and hears of every keystroke through the draft.
export default memo(OwnReport);
