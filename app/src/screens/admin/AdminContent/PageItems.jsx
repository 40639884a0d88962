// The cards of what a restaurant's page holds: each says whose it is, and can be hidden.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Card from "../../../components/atoms/Card/Card";
import Icon from "../../../components/atoms/Icon/Icon";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import HiddenNotice from "../../../components/molecules/HiddenNotice/HiddenNotice";
import PhotoGrid from "../../../components/molecules/PhotoGrid/PhotoGrid";
import ReportCard from "../../../components/molecules/ReportCard/ReportCard";
import { dotted, useFormat } from "../../../utils/useFormat";
import DecisionButtons from "../moderating/DecisionButtons";
import { styles } from "./styles";

const Link = ({ icon, title, to }) => {
    const navigation = useNavigation();
    return (
        <Touchable onPress={() => navigation.push(...to)} style={styles.link}>
            <Icon name={icon} size={16} />
            <Text variant="tag" tone="action" numberOfLines={1} style={styles.linkTitle}>
                {title}
            </Text>
        </Touchable>
    );
};

const Controls = ({ record, hidden = record.hidden, ...subject }) => {
    const format = useFormat();
    const { restaurantId, restaurant, reporterId, reporterName, moderationReason } = record;
    return (
        <>
            <HiddenNotice item={{ hidden, moderationReason }} />
            <Row align="flex-end">
                <Row wrap fill style={styles.links}>
                    <Link
                        icon="storefront-outline"
                        title={format.name(restaurant)}
                        to={["AdminRestaurant", { restaurantId }]}
                    />
                    {!!reporterName && (
                        <Link
                            icon="person-outline"
                            title={reporterName}
                            to={["AdminAccount", { userId: reporterId }]}
                        />
                    )}
                </Row>
                <DecisionButtons
                    record={record}
                    decisions={[hidden ? "unhide" : "hide"]}
                    small
                    fill={false}
                    {...subject}
                />
            </Row>
        </>
    );
};

export const ReportItem = ({ record }) => (
    <ReportCard report={record}>
        <Controls
            kind="reports"
            record={record}
            name={record.title}
            hidden={record.status === "hidden"}
        />
    </ReportCard>
);

export const PhotoItem = ({ record }) => {
    const { t } = useTranslation();
    const name = useFormat().name(record.restaurant);
    return (
        <Card>
            <PhotoGrid photos={[record]} />
            <Controls kind="photos" record={record} name={t("admin.photoOf", { name })} />
        </Card>
    );
};

export const CouponItem = ({ record }) => {
    const { t } = useTranslation();
    const { fullDate } = useFormat();
    const { title, conditions, validFrom, validTo, active } = record;
    return (
        <Card barred>
            <Stack gap={2}>
                <Text variant="title">{title}</Text>
                {!!conditions && <Text>{conditions}</Text>}
                <Text variant="caption">
                    {dotted(
                        t("admin.valid", { from: fullDate(validFrom), to: fullDate(validTo) }),
                        !active && t("admin.switchedOff"),
                    )}
                </Text>
            </Stack>
            <Controls kind="coupons" record={record} name={title} />
        </Card>
    );
};
