import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Choice from "../../../components/atoms/Choice/Choice";
import Labelled from "../../../components/atoms/Labelled/Labelled";
import Row from "../../../components/atoms/Row/Row";
import Text from "../../../components/atoms/Text/Text";
import { useLayout } from "../../../theme";
import { toggled } from "../../../utils/toggled";
import { useFormat, WEEKDAYS } from "../../../utils/useFormat";
import { styles } from "./styles";

// The narrowest screen on which seven touch targets fit in one row.
const WEEK_WIDTH = 386;

const WeekdaysField = ({ control, name }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const {
        field: { value, onChange },
        fieldState: { error },
    } = useController({ control, name });
    const size = useLayout().width < WEEK_WIDTH ? styles.quarter : styles.share;

    return (
        <Labelled label={t("slots.days")} error={error?.message}>
            <Row wrap gap={3}>
                {WEEKDAYS.map((day) => (
                    <Choice
                        key={day}
                        role="checkbox"
                        chosen={value.includes(day)}
                        onPress={() => onChange(toggled(value, day).sort())}
                        style={[size, styles.low]}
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
