import { useTranslation } from "react-i18next";
import { dotted, useFormat } from "../../../utils/useFormat";
import { useVisitTime } from "../../../utils/useVisitTime";
import Card from "../../atoms/Card/Card";
import Photo from "../../atoms/Photo/Photo";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import StatusPill from "../StatusPill/StatusPill";
import { styles } from "./styles";

// What a diner shows or reads out at the door.
const BookingTicket = ({ booking: { restaurant, reference, status, start, partySize } }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const visitTime = useVisitTime();
    const otherName = format.otherName(restaurant);
    return (
        <Card flush>
            <Photo path={restaurant.cover?.cardUrl} style={styles.photo} />
            <Stack style={styles.status}>
                <StatusPill status={status} />
            </Stack>
            <Stack gap={0} style={styles.names}>
                <Text variant="header" numberOfLines={2}>
                    {format.name(restaurant)}
                </Text>
                {otherName && (
                    <Text variant="caption" numberOfLines={1}>
                        {otherName}
                    </Text>
                )}
                <Text variant="header" tone="body" style={styles.when}>
                    {dotted(visitTime(start), format.people(partySize))}
                </Text>
            </Stack>
            <Row spread wrap style={styles.stub}>
                <Text variant="label">{t("booking.reference")}</Text>
                <Text variant="headline" tone="action" selectable style={styles.reference}>
                    {reference}
                </Text>
            </Row>
        </Card>
    );
};

export default BookingTicket;
