import { japanDate } from "@soraseki/domain/time.js";
import { useTranslation } from "react-i18next";
import Card from "../../../components/atoms/Card/Card";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Tag from "../../../components/atoms/Tag/Tag";
import Text from "../../../components/atoms/Text/Text";
import { STATUS_LOOKS } from "../../../components/molecules/StatusPill/looks";
import { useNow } from "../../../stores/clock";
import { useFormat } from "../../../utils/useFormat";

const REMINDER_LOOK = { icon: "alarm-outline" };

const NotificationCard = ({ notification: { kind, title, body, read, createdAt }, onPress }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const sentOn = japanDate(Date.parse(createdAt));
    const day = sentOn === useNow(japanDate) ? t("common.today") : format.shortDate(sentOn);
    return (
        <Card onPress={onPress}>
            <Row gap={12} align="flex-start">
                <IconTile
                    size={38}
                    round
                    solid={!read}
                    {...(STATUS_LOOKS[kind] ?? REMINDER_LOOK)}
                />
                <Stack gap={2} fill>
                    <Text variant="strong" tone={read ? "body" : "title"}>
                        {title}
                    </Text>
                    <Text tone={read ? "muted" : "body"}>{body}</Text>
                    <Row spread>
                        <Text variant="caption">
                            {day} {format.time(createdAt)}
                        </Text>
                        {!read && <Tag title={t("notifications.unread")} />}
                    </Row>
                </Stack>
            </Row>
        </Card>
    );
};

export default NotificationCard;
