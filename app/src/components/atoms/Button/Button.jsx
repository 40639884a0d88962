import { StyleSheet } from "react-native";
import Gradient from "../Gradient/Gradient";
import Icon from "../Icon/Icon";
import Spinner from "../Spinner/Spinner";
import Text from "../Text/Text";
import Touchable from "../Touchable/Touchable";
import { styles } from "./styles";

const TONES = {
    main: "white",
    outline: "action",
    plain: "action",
    danger: "white",
    dangerOutline: "danger",
};

const Button = ({
    title,
    label = title,
    kind = "main",
    icon,
    small,
    fill,
    busy,
    disabled,
    style,
    onPress,
}) => {
    const tone = disabled ? "muted" : TONES[kind];
    return (
        <Touchable
            label={label}
            disabled={disabled || busy}
            aria-busy={busy}
            onPress={() => onPress()}
            style={[
                styles.button,
                styles[kind],
                small && styles.small,
                fill && styles.fill,
                disabled && styles.disabled,
                style,
            ]}
        >
            {kind === "main" && !disabled && <Gradient style={StyleSheet.absoluteFill} />}
            {busy ? (
                <Spinner tone={tone} size={18} />
            ) : (
                icon && <Icon name={icon} tone={tone} size={18} />
            )}
            <Text variant={small ? "strong" : "title"} tone={tone} centred style={styles.title}>
                {title}
            </Text>
        </Touchable>
    );
};

export default Button;
