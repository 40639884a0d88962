import Row from "@soraseki/app/src/components/atoms/Row/Row";
import ChoiceTile from "@soraseki/app/src/components/molecules/ChoiceTile/ChoiceTile";
import MonthGrid from "@soraseki/app/src/components/molecules/MonthGrid/MonthGrid";
import Sheet from "@soraseki/app/src/components/molecules/Sheet/Sheet";
import { useFormat } from "@soraseki/app/src/utils/useFormat";
import { timeOf } from "@soraseki/domain/time.js";
import { useState } from "react";

const HALF_HOURS_FROM_ELEVEN = Array.from({ length: 48 }, (_, index) => timeOf(660 + index * 30));

const DateTimePicker = ({ mode, title, value, min, max, onPick, onClose }) => {
    const format = useFormat();
    const [month, setMonth] = useState(value.slice(0, 7));
    const choice = (option) => ({
        chosen: option === value,
        disabled: option < min || option > max,
        onPress: () => {
            onPick(option);
            onClose();
        },
    });
    return (
        <Sheet title={title} onClose={onClose}>
            {mode === "date" ? (
                <MonthGrid
                    month={month}
                    min={min}
                    max={max}
                    onMonthChange={setMonth}
                    renderDay={(date) => (
                        <ChoiceTile
                            title={Number(date.slice(8))}
                            label={format.fullDate(date)}
                            style={{ minHeight: 46 }}
                            {...choice(date)}
                        />
                    )}
                />
            ) : (
                <Row gap={4} wrap>
                    {HALF_HOURS_FROM_ELEVEN.map((time) => (
                        <ChoiceTile
                            key={time}
                            title={time}
                            style={{ minHeight: 44, width: "23%", flexGrow: 1 }}
                            {...choice(time)}
                        />
                    ))}
                </Row>
            )}
        </Sheet>
    );
};

export default DateTimePicker;
