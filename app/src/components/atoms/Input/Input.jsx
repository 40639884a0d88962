import { StyleSheet } from "react-native";
import { TextInput } from "react-native-paper";
import Icon from "../Icon/Icon";
import Labelled from "../Labelled/Labelled";
import Stack from "../Stack/Stack";
import { styles } from "./styles";

// No `maxLength`: it cuts Japanese input off while a word is still being composed.
const Input = ({
    label,
    hideLabel,
    icon,
    trailing,
    hint,
    error,
    counter,
    multiline,
    rows = 4,
    style,
    ...props
}) => (
    <Labelled label={!hideLabel && label} counter={counter} hint={hint} error={error} style={style}>
        <Stack style={styles.box}>
            <TextInput
                mode="outlined"
                aria-label={label}
                aria-invalid={Boolean(error)}
                error={Boolean(error)}
                multiline={multiline}
                outlineStyle={styles.outline}
                style={[styles.input, !multiline && styles.oneLine]}
                // Flattened, or Paper's inline padding would win in a browser.
                contentStyle={StyleSheet.flatten([
                    icon && styles.afterIcon,
                    trailing && styles.beforeTrailing,
                    multiline && [styles.manyLines, { minHeight: rows * 24 + 24 }],
                ])}
                {...props}
            />
            {icon && <Icon name={icon} tone="muted" style={styles.icon} />}
            {trailing && <Stack style={styles.trailing}>{trailing}</Stack>}
        </Stack>
    </Labelled>
);

export default Input;
