import { weekdayOf } from "@soraseki/domain/time.js";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions } from "react-native";
import Row from "../../../components/atoms/Row/Row";
import ChoiceTile from "../../../components/molecules/ChoiceTile/ChoiceTile";
import Section from "../../../components/molecules/Section/Section";
import { GUTTER, narrowColumn, useLayout } from "../../../theme";
import { dotted, useFormat } from "../../../utils/useFormat";
import CalendarSheet from "./CalendarSheet";
import { GAP } from "./styles";

const LEAST_DAY_WIDTH = 60;

// Whole tiles fill the row, the last of them being "More".
const useStripLayout = () => {
    const row = Math.min(useLayout().width, narrowColumn.maxWidth) - 2 * GUTTER + GAP;
    const leastStride = LEAST_DAY_WIDTH * Math.max(1, useWindowDimensions().fontScale) + GAP;
    const stride = row / Math.max(2, Math.floor(row / leastStride));
    return { stride, listWidth: row - stride - GAP };
};

const DateStrip = ({ days, date, onChoose }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { stride, listWidth } = useStripLayout();
    const width = stride - GAP;
    const list = useRef(null);
    const scrolled = useRef(0);
    const [isLaidOut, setIsLaidOut] = useState(false);
    const [showsCalendar, setShowsCalendar] = useState(false);

    const chosenAt = days.findIndex((day) => day.date === date) * stride;
    useEffect(() => {
        const middle = chosenAt + stride / 2 - scrolled.current;
        if (isLaidOut && (middle < 0 || middle > listWidth))
            list.current.scrollToOffset({ offset: chosenAt - stride, animated: false });
    }, [chosenAt, isLaidOut, listWidth, stride]);

    const roomOn = ({ status, largestParty }) =>
        status === "full" && largestParty > 0
            ? t("booking.upTo", { seats: largestParty })
            : t(`booking.days.${status}`);
    const choiceOf = (day) => ({
        label: `${format.date(day.date)}, ${roomOn(day)}`,
        title: Number(day.date.slice(8)),
        chosen: day.date === date,
        disabled: day.status !== "open" && day.date !== date,
        onPress: () => {
            setShowsCalendar(false);
            onChoose(day.date);
        },
    });
    const captionOf = (day) => {
        if (day.status !== "open") return roomOn(day);
        return day === days[0] ? t("common.today") : format.weekday(weekdayOf(day.date));
    };

    return (
        <Section title={dotted(t("booking.date"), format.month(date))}>
            <Row gap={GAP} align="stretch">
                <FlatList
                    ref={list}
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    data={days}
                    windowSize={5}
                    keyExtractor={(day) => day.date}
                    getItemLayout={(_, index) => ({
                        index,
                        length: stride,
                        offset: stride * index,
                    })}
                    snapToInterval={stride}
                    onLayout={() => setIsLaidOut(true)}
                    onScroll={({ nativeEvent }) => {
                        scrolled.current = nativeEvent.contentOffset.x;
                    }}
                    renderItem={({ item }) => (
                        <ChoiceTile
                            caption={captionOf(item)}
                            style={{ width, marginRight: GAP, flexGrow: 1 }}
                            {...choiceOf(item)}
                        />
                    )}
                />
                <ChoiceTile
                    role="button"
                    icon="calendar-outline"
                    caption={t("booking.more")}
                    label={t("booking.moreDates")}
                    style={{ width }}
                    onPress={() => setShowsCalendar(true)}
                />
            </Row>
            {showsCalendar && (
                <CalendarSheet
                    days={days}
                    date={date}
                    choiceOf={choiceOf}
                    onClose={() => setShowsCalendar(false)}
                />
            )}
        </Section>
    );
};

export default DateStrip;
