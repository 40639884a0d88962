import { useTranslation } from "react-i18next";
import { useFormat } from "../../../utils/useFormat";
import Card from "../../atoms/Card/Card";
import Photo from "../../atoms/Photo/Photo";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import StatusPill from "../StatusPill/StatusPill";
import { styles } from "./styles";

// What a diner shows or reads out at the door.
const BookingTicket = ({ booking: { restaurant, reference, status } }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const otherName = format.otherName(restaurant);
    return (
        <Card flush>
            <Photo path={restaurant.cover?.cardUrl} style={styles.photo} />
            <Row style={styles.names}>
                <Stack gap={0} fill>
                    <Text variant="header" numberOfLines={3}>
                        {format.name(restaurant)}
                    </Text>
                    {otherName && (
                        <Text variant="caption" numberOfLines={2}>
                            {otherName}
                        </Text>
                    )}
                </Stack>
                <StatusPill status={status} />
            </Row>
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
