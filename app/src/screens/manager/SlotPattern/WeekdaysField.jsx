import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Choice from "../../../components/atoms/Choice/Choice";
import Labelled from "../../../components/atoms/Labelled/Labelled";
import Row from "../../../components/atoms/Row/Row";
import Text from "../../../components/atoms/Text/Text";
import { useFormat, WEEKDAYS } from "../../../utils/useFormat";
import { styles } from "./styles";

const WeekdaysField = ({ control, name }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const {
        field: { value, onChange },
        fieldState: { error },
    } = useController({ control, name });
    const toggle = (tapped) =>
        onChange(WEEKDAYS.filter((day) => value.includes(day) !== (day === tapped)));

    return (
        <Labelled label={t("slots.days")} error={error?.message}>
            <Row wrap gap={3}>
                {WEEKDAYS.map((day) => (
                    <Choice
                        key={day}
                        role="checkbox"
                        chosen={value.includes(day)}
                        onPress={() => toggle(day)}
                        style={[styles.weekday, styles.low]}
                    >
                        <Text variant="tag" tone={value.includes(day) ? "action" : "muted"} centred>
                            {format.weekday(day)}
                        </Text>
                    </Choice>
                ))}
            </Row>
        </Labelled>
    );
};

export default WeekdaysField;
