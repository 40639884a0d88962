import { weekdayOf } from "@soraseki/domain/time.js";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions } from "react-native";
import Row from "../../../components/atoms/Row/Row";
import ChoiceTile from "../../../components/molecules/ChoiceTile/ChoiceTile";
import Section from "../../../components/molecules/Section/Section";
import { dotted, useFormat } from "../../../utils/useFormat";
import CalendarSheet from "./CalendarSheet";
import { DAY_WIDTH, GAP } from "./styles";

const DateStrip = ({ days, date, onChoose }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const width = DAY_WIDTH * Math.max(1, useWindowDimensions().fontScale);
    const stride = width + GAP;
    const list = useRef(null);
    const scrolled = useRef(0);
    const [listWidth, setListWidth] = useState(0);
    const [showsCalendar, setShowsCalendar] = useState(false);

    const chosenAt = days.findIndex((day) => day.date === date) * stride;
    useEffect(() => {
        const isInView =
            chosenAt >= scrolled.current && chosenAt + width <= scrolled.current + listWidth;
        if (listWidth && !isInView)
            list.current.scrollToOffset({ offset: chosenAt - (listWidth - width) / 2 });
    }, [chosenAt, listWidth, width]);

    const choiceOf = (day) => ({
        label: `${format.date(day.date)}, ${t(`booking.days.${day.status}`)}`,
        title: Number(day.date.slice(8)),
        chosen: day.date === date,
        disabled: day.status !== "open" && day.date !== date,
        onPress: () => {
            setShowsCalendar(false);
            onChoose(day.date);
        },
    });
    const captionOf = (day) => {
        if (day.status !== "open") return t(`booking.days.${day.status}`);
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
                    onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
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
