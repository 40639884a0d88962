import { isOpenOnDiningDay } from "@soraseki/domain/slotHours.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import MonthGrid from "../../../components/molecules/MonthGrid/MonthGrid";
import { dotted, useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

const TONES = { onSale: "action", full: "success", offSale: "pending", closedButBooked: "danger" };

const stateOf = ({ date, closed, slots, slotsOnSale, seatsOnSale, seatsTaken }, hours) => {
    if (seatsOnSale > 0) return "onSale";
    if (slotsOnSale > 0) return "full";
    if (closed && seatsTaken > 0) return "closedButBooked";
    if (closed || (hours.length > 0 && !isOpenOnDiningDay({ hours }, date))) return "closed";
    return slots > 0 ? "offSale" : "empty";
};

const dayOfMonth = (date) => Number(date.slice(8));

const DayCell = ({ day, state, isToday, onPress }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const count = day.seatsOnSale;
    return (
        <Touchable
            label={dotted(
                format.date(day.date),
                t(`slots.dayStates.${state}`, { count }),
                day.edited && t("slots.edited"),
            )}
            onPress={onPress}
            style={[styles.cell, styles[state], isToday && styles.today]}
        >
            <Text variant="strong" tone={state === "closed" ? "muted" : "title"}>
                {dayOfMonth(day.date)}
            </Text>
            <Text
                variant="caption"
                tone={TONES[state]}
                maxFontSizeMultiplier={1.2}
                style={styles.mark}
            >
                {t(`slots.dayMarks.${state}`, { count })}
            </Text>
            {day.edited && <View style={[styles.dot, styles.cornerDot]} />}
        </Touchable>
    );
};

const DayGrid = ({ days, hours, onOpen }) => {
    const { t } = useTranslation();
    const today = days[0].date;
    const [month, setMonth] = useState(today.slice(0, 7));

    const renderDay = (date) => {
        const day = days.find((candidate) => candidate.date === date);
        return day ? (
            <DayCell
                day={day}
                state={stateOf(day, hours)}
                isToday={date === today}
                onPress={() => onOpen(date)}
            />
        ) : (
            <Text tone="muted" centred style={styles.outOfRange}>
                {dayOfMonth(date)}
            </Text>
        );
    };

    return (
        <Card flush style={styles.calendar}>
            <MonthGrid
                month={month}
                min={today}
                max={days.at(-1).date}
                onMonthChange={setMonth}
                renderDay={renderDay}
            />
            <Row spread wrap gap={4} style={styles.legend}>
                <Text variant="caption">{t("slots.legend")}</Text>
                <Row gap={5}>
                    <View style={styles.dot} />
                    <Text variant="caption">{t("slots.edited")}</Text>
                </Row>
            </Row>
        </Card>
    );
};

export default DayGrid;
