import { useNavigation } from "@react-navigation/native";
import { bookingAt, isUpcoming } from "@soraseki/domain/bookingStatus.js";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Photo from "../../../components/atoms/Photo/Photo";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import StatusPill from "../../../components/molecules/StatusPill/StatusPill";
import { useIsTooLateToCancel } from "../../../hooks/useWayOut";
import { useNow } from "../../../stores/clock";
import { useLayout } from "../../../theme";
import { dotted, useFormat } from "../../../utils/useFormat";
import { useVisitTime } from "../../../utils/useVisitTime";
import { styles } from "./styles";

// Below this width, three buttons fit one row only without their icons.
const ROOMY = 375;

// Only an upcoming booking has a way out, and with it a reference and a row of buttons.
const BookingCard = ({ booking, wayOutOf }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const format = useFormat();
    const visitTime = useVisitTime();
    const { id: bookingId, restaurantId, restaurant, course, coupon } = booking;
    const status = useNow((now) => bookingAt(booking, now).status);
    const isTooLate = useIsTooLateToCancel(booking);
    const wayOut = useNow((now) => isUpcoming(booking, now)) && wayOutOf(booking, isTooLate);
    const isRoomy = useLayout().width >= ROOMY;
    const small = { kind: "outline", small: true, style: styles.button };
    return (
        <Card>
            <Touchable onPress={() => navigation.navigate("BookingDetail", { bookingId })}>
                <Row gap={12} align="stretch">
                    <Photo
                        path={restaurant.cover?.cardUrl}
                        style={[styles.photo, !isRoomy && styles.smallPhoto]}
                    />
                    <Stack gap={1} fill>
                        <Row spread wrap gap={2}>
                            <StatusPill status={status} />
                            {wayOut && <Text variant="caption">{booking.reference}</Text>}
                        </Row>
                        <Text variant="title" numberOfLines={2}>
                            {format.name(restaurant)}
                        </Text>
                        <Text variant="strong">{visitTime(booking.start)}</Text>
                        <Text variant="caption" numberOfLines={1}>
                            {dotted(
                                format.people(booking.partySize),
                                course?.name ?? t("booking.seatOnly"),
                            )}
                        </Text>
                    </Stack>
                </Row>
            </Touchable>
            {wayOut && (
                <Row wrap align="stretch" style={styles.buttons}>
                    {coupon && (
                        <Button
                            {...small}
                            icon={isRoomy && "ticket-outline"}
                            title={t("common.coupon")}
                            onPress={() => navigation.navigate("Coupon", { bookingId })}
                        />
                    )}
                    <Button
                        {...small}
                        icon={isRoomy && "map-outline"}
                        title={t("booking.map")}
                        onPress={() => navigation.navigate("Access", { restaurantId, bookingId })}
                    />
                    <Button {...small} {...wayOut} />
                </Row>
            )}
        </Card>
    );
};

export default BookingCard;
