import Chip from "../../../components/atoms/Chip/Chip";
import Row from "../../../components/atoms/Row/Row";
import { styles } from "./styles";

// Chips of which one is on. Children follow them in the same row.
const OneOf = ({ label, options, value, titleOf, onPick, children }) => (
    <Row wrap role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
            <Chip
                key={String(option)}
                role="radio"
                title={titleOf(option)}
                on={option === value}
                onPress={() => onPick(option)}
            />
        ))}
        {children}
    </Row>
);

export default OneOf;
