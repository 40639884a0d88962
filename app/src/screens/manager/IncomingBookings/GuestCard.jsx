import { bookingAt } from "@soraseki/domain/bookingStatus.js";
import { formatPhone } from "@soraseki/domain/phone.js";
import { diningDayOf } from "@soraseki/domain/time.js";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import StatusPill from "../../../components/molecules/StatusPill/StatusPill";
import { useNow } from "../../../stores/clock";
import { dotted, useFormat } from "../../../utils/useFormat";
import NextSteps from "./NextSteps";
import { styles } from "./styles";

// `date` is the day on screen. A booking on any other day names its own.
const GuestCard = ({ booking, date, onOpen, onAsk }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const status = useNow((now) => bookingAt(booking, now).status);
    const { id, start, guest, partySize, course, coupon, note, reference } = booking;
    const wordTime =
        diningDayOf(Date.parse(start)) === date ? format.slotTime : format.slotDateTime;
    return (
        <Card barred>
            <Touchable onPress={() => onOpen(id)} style={styles.summary}>
                <Row align="flex-start">
                    <Text variant="title" tone={status === "cancelled" ? "muted" : "title"} fill>
                        {dotted(
                            wordTime(start),
                            t("incoming.party", {
                                name: guest.name ?? t("incoming.formerMember"),
                                partySize,
                            }),
                        )}
                    </Text>
                    <StatusPill status={status} />
                </Row>
                <Text variant="caption">
                    {dotted(course?.name ?? t("booking.seatOnly"), coupon?.title)}
                </Text>
                <Text variant="caption">
                    {dotted(reference, guest.phone && formatPhone(guest.phone))}
                </Text>
                {!!note && <Text>{t("incoming.quoted", { note })}</Text>}
            </Touchable>
            {/* The key keeps one booking's error off the next that this card is recycled for. */}
            <NextSteps key={id} booking={booking} onAsk={onAsk} />
        </Card>
    );
};

export default memo(GuestCard);
