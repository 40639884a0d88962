import { bookingAt } from "@soraseki/domain/bookingStatus.js";
import { formatPhone } from "@soraseki/domain/phone.js";
import { diningDayOf } from "@soraseki/domain/time.js";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../../components/atoms/Card/Card";
import Icon from "../../../components/atoms/Icon/Icon";
import Row from "../../../components/atoms/Row/Row";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import StatusPill from "../../../components/molecules/StatusPill/StatusPill";
import { useNow } from "../../../stores/clock";
import { dotted, useFormat } from "../../../utils/useFormat";
import { useGuestName } from "../../../utils/useGuestName";
import NextSteps from "./NextSteps";
import { styles } from "./styles";

const Order = ({ icon, tone, name }) => (
    <Row gap={6}>
        <Icon name={icon} tone={tone} size={16} />
        <Text numberOfLines={2} fill>
            {name}
        </Text>
    </Row>
);

// `date` is the day on screen. A booking on any other day names its own.
const GuestCard = ({ booking, date, onOpen, onAsk }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const nameOf = useGuestName();
    const status = useNow((now) => bookingAt(booking, now).status);
    const { id, start, guest, partySize, course, coupon, note, reference } = booking;
    const wordTime =
        diningDayOf(Date.parse(start)) === date ? format.slotTime : format.slotDateTime;
    const faded = status === "cancelled" ? "muted" : undefined;
    return (
        <Card barred>
            <Touchable onPress={() => onOpen(id)} style={styles.summary}>
                <Row spread wrap gap={4}>
                    <Text variant="header" tone={faded}>
                        {wordTime(start)}
                    </Text>
                    <StatusPill status={status} />
                </Row>
                <Row align="flex-start">
                    <Text variant="title" tone={faded ?? "body"} numberOfLines={2} fill>
                        {nameOf(guest)}
                    </Text>
                    <Text variant="title" tone={faded ?? "action"}>
                        {format.people(partySize)}
                    </Text>
                </Row>
                {course && <Order icon="restaurant-outline" tone="action" name={course.name} />}
                {coupon && <Order icon="ticket-outline" tone="pending" name={coupon.title} />}
                <Text variant="caption">
                    {dotted(
                        !course && t("booking.seatOnly"),
                        reference,
                        guest.phone && formatPhone(guest.phone),
                    )}
                </Text>
                {/* Never cut short: it may name an allergy. */}
                {!!note && <Text style={styles.note}>{t("incoming.quoted", { note })}</Text>}
            </Touchable>
            {/* The key keeps one booking's error off the next that this card is recycled for. */}
            <NextSteps key={id} booking={booking} onAsk={onAsk} />
        </Card>
    );
};

export default memo(GuestCard);
