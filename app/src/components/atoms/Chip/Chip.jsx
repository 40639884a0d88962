import Icon from "../Icon/Icon";
import Row from "../Row/Row";
import Text from "../Text/Text";
import Touchable from "../Touchable/Touchable";
import { styles } from "./styles";

// With the role "checkbox" or "radio", `on` is also announced.
const Chip = ({ title, label = title, icon, trailingIcon, on = false, role, ...props }) => {
    const tone = on ? "white" : "title";
    return (
        <Touchable
            role={role}
            label={label}
            aria-checked={role && on}
            style={styles.target}
            {...props}
        >
            <Row gap={5} style={[styles.chip, on && styles.on]}>
                {icon && <Icon name={icon} tone={tone} size={16} />}
                {title !== undefined && (
                    <Text variant="tag" tone={tone} numberOfLines={1} style={styles.title}>
                        {title}
                    </Text>
                )}
                {trailingIcon && <Icon name={trailingIcon} tone={tone} size={14} />}
            </Row>
        </Touchable>
    );
};

export default Chip;
