import Touchable from "../Touchable/Touchable";
import { styles } from "./styles";

// The bordered surface of anything that can be chosen.
const Choice = ({ chosen = false, role = "radio", style, ...props }) => (
    <Touchable
        role={role}
        aria-checked={role === "button" ? undefined : chosen}
        style={[styles.choice, chosen && styles.chosen, props.disabled && styles.disabled, style]}
        {...props}
    />
);

export default Choice;
