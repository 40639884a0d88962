import Row from "../Row/Row";
import { styles } from "./styles";

const ChipGroup = (props) => <Row wrap style={styles.chips} {...props} />;

export default ChipGroup;
