import { diningDayOf, japanDate, weekdayOf } from "@soraseki/domain/time.js";
import { useTranslation } from "react-i18next";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import ChoiceTile from "../../../components/molecules/ChoiceTile/ChoiceTile";
import { dotted, useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

const TimeTile = ({ slot: { id, start, seatsLeft }, draft, onPress }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [day, night] = [japanDate, diningDayOf].map((dateOf) =>
        format.weekday(weekdayOf(dateOf(Date.parse(start)))),
    );
    const isAfterMidnight = day !== night;
    const seats = t("booking.seats", { count: seatsLeft });
    const fits = seatsLeft >= draft.partySize;
    return (
        <Stack style={[styles.time, isAfterMidnight && styles.longTime]}>
            <ChoiceTile
                title={isAfterMidnight ? `${day} ${format.time(start)}` : format.time(start)}
                caption={dotted(isAfterMidnight && t("booking.nightOf", { weekday: night }), seats)}
                label={`${format.slotTime(start)}, ${seats}`}
                chosen={fits && id === draft.slotId}
                disabled={!fits}
                onPress={onPress}
            />
        </Stack>
    );
};

const TimeTiles = ({ slots, draft, onChoose }) => (
    <Row wrap gap={0} style={styles.times}>
        {slots.map((slot) => (
            <TimeTile key={slot.id} slot={slot} draft={draft} onPress={() => onChoose(slot)} />
        ))}
    </Row>
);

export default TimeTiles;
