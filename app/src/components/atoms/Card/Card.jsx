import { View } from "react-native";
import Gradient from "../Gradient/Gradient";
import Touchable from "../Touchable/Touchable";
import { styles } from "./styles";

// `barred` adds the pastel bar of a card with no photo; `flush` drops the padding.
const Card = ({ barred, flush, style, children, ...props }) => {
    const Surface = props.onPress ? Touchable : View;
    return (
        <Surface
            style={[styles.card, !flush && styles.padded, barred && styles.barred, style]}
            {...props}
        >
            {barred && <Gradient kind="pastel" downward style={styles.bar} />}
            {children}
        </Surface>
    );
};

export default Card;
