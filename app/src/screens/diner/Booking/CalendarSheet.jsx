import { useState } from "react";
import { useTranslation } from "react-i18next";
import Choice from "../../../components/atoms/Choice/Choice";
import Icon from "../../../components/atoms/Icon/Icon";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import MonthGrid from "../../../components/molecules/MonthGrid/MonthGrid";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { styles } from "./styles";

// The marks that Japanese booking calendars use.
const MARKS = {
    open: { name: "ellipse-outline", tone: "action" },
    full: { name: "close", tone: "muted" },
    closed: { name: "moon", tone: "muted" },
    noSlots: { name: "remove", tone: "muted" },
};

const CalendarSheet = ({ days, date, choiceOf, onClose }) => {
    const { t } = useTranslation();
    const [month, setMonth] = useState(date.slice(0, 7));

    const renderDay = (shown) => {
        const day = days.find((one) => one.date === shown);
        const { title, ...choice } = choiceOf(day ?? { date: shown, status: "noSlots" });
        if (!day) {
            return (
                <Stack style={styles.calendarDay}>
                    <Text tone="muted">{title}</Text>
                </Stack>
            );
        }
        return (
            <Choice style={styles.calendarDay} {...choice}>
                <Text variant="strong" tone={choice.disabled ? "muted" : "title"}>
                    {title}
                </Text>
                <Icon size={13} {...MARKS[day.status]} />
            </Choice>
        );
    };

    return (
        <Sheet title={t("booking.chooseDate")} onClose={onClose}>
            <MonthGrid
                month={month}
                min={days[0].date}
                max={days.at(-1).date}
                onMonthChange={setMonth}
                renderDay={renderDay}
            />
            <Row wrap gap={14} style={styles.legend}>
                {Object.entries(MARKS).map(([status, mark]) => (
                    <Row key={status} gap={4}>
                        <Icon size={13} {...mark} />
                        <Text variant="caption">{t(`booking.days.${status}`)}</Text>
                    </Row>
                ))}
            </Row>
        </Sheet>
    );
};

export default CalendarSheet;
