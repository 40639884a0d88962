import { useTranslation } from "react-i18next";
import Icon from "../Icon/Icon";
import Row from "../Row/Row";
import Text from "../Text/Text";
import Touchable from "../Touchable/Touchable";
import { styles } from "./styles";

const End = ({ icon, ...props }) => (
    <Touchable repeats style={[styles.end, props.disabled && styles.disabled]} {...props}>
        <Icon name={icon} tone={props.disabled ? "muted" : "white"} />
    </Touchable>
);

const Stepper = ({ label, value, min = 1, max, onChange }) => {
    const { t } = useTranslation();
    return (
        <Row gap={0} role="group" aria-label={label} style={styles.stepper}>
            <End
                icon="remove"
                label={t("common.decrease", { label })}
                disabled={value <= min}
                onPress={() => onChange(value - 1)}
            />
            <Text variant="header" tone="body" centred aria-live="polite" style={styles.value}>
                {value}
            </Text>
            <End
                icon="add"
                label={t("common.increase", { label })}
                disabled={value >= max}
                onPress={() => onChange(value + 1)}
            />
        </Row>
    );
};

export default Stepper;
