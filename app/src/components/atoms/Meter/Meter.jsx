import { View } from "react-native";
import Gradient from "../Gradient/Gradient";
import { styles } from "./styles";

// `value` runs from 0 to 1.
const Meter = ({ value, label }) => {
    const percent = Math.round(value * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <Gradient style={[styles.bar, { width: `${percent}%` }]} />
        </View>
    );
};

export default Meter;
