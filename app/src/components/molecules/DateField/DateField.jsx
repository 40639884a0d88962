import { useState } from "react";
import { useController } from "react-hook-form";
import { useDevice } from "../../../services/device";
import { useFormat } from "../../../utils/useFormat";
import Icon from "../../atoms/Icon/Icon";
import Labelled from "../../atoms/Labelled/Labelled";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import { styles } from "./styles";

const DateField = ({ control, name, label, min, max, hint, style }) => {
    const { DateTimePicker } = useDevice();
    const format = useFormat();
    const {
        field,
        fieldState: { error },
    } = useController({ control, name });
    const [picking, setPicking] = useState(false);
    const shown = format.fullDate(field.value);
    return (
        <Labelled label={label} hint={hint} error={error?.message} style={style}>
            <Touchable
                label={`${label}: ${shown}`}
                onPress={() => setPicking(true)}
                style={[styles.box, error && styles.wrong]}
            >
                <Icon name="calendar-outline" />
                <Text fill style={styles.date}>
                    {shown}
                </Text>
            </Touchable>
            {picking && (
                <DateTimePicker
                    mode="date"
                    title={label}
                    value={field.value}
                    min={min}
                    max={max}
                    onPick={field.onChange}
                    onClose={() => setPicking(false)}
                />
            )}
        </Labelled>
    );
};

export default DateField;
