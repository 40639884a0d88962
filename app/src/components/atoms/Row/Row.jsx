import Stack from "../Stack/Stack";
import { styles } from "./styles";

const Row = ({ gap = 8, align = "center", wrap, spread, style, ...props }) => (
    <Stack
        gap={gap}
        align={align}
        style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
        {...props}
    />
);

export default Row;
