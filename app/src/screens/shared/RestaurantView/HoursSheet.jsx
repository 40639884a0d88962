import { weekdayOf } from "@soraseki/domain/time.js";
import { useTranslation } from "react-i18next";
import Row from "../../../components/atoms/Row/Row";
import Tag from "../../../components/atoms/Tag/Tag";
import Text from "../../../components/atoms/Text/Text";
import Section from "../../../components/molecules/Section/Section";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { dotted, useFormat, WEEKDAYS } from "../../../utils/useFormat";
import { styles } from "./styles";

const HoursSheet = ({ restaurant, hours: { today, zoneLabel, describe }, onClose }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const closedDates = restaurant.closedDates.filter((date) => date >= today);

    const dayRow = (daysAhead) => {
        const weekday = (weekdayOf(today) + daysAhead) % 7;
        const periods = restaurant.hours.filter((period) => period.weekday === weekday);
        // On a closed date the usual hours are not today's.
        const isToday = daysAhead === 0 && closedDates[0] !== today;
        return (
            <Row
                key={weekday}
                spread
                align="flex-start"
                style={[styles.day, isToday && styles.today]}
            >
                <Text variant="strong" tone={isToday ? "action" : "title"}>
                    {dotted(format.weekday(weekday), isToday && t("common.today"))}
                </Text>
                <Text variant={isToday ? "strong" : "body"} style={styles.periods}>
                    {periods.map(describe).join("\n") || t("restaurant.hours.dayOff")}
                </Text>
            </Row>
        );
    };

    return (
        <Sheet title={dotted(t("restaurant.hours.title"), zoneLabel)} onClose={onClose}>
            <SectionCard>{WEEKDAYS.map(dayRow)}</SectionCard>
            {closedDates.length > 0 && (
                <Section title={t("restaurant.hours.closedDates")}>
                    <Row gap={6} wrap>
                        {closedDates.map((date) => (
                            <Tag
                                key={date}
                                icon="close-circle"
                                tone="danger"
                                title={format.date(date)}
                            />
                        ))}
                    </Row>
                </Section>
            )}
        </Sheet>
    );
};

export default HoursSheet;
