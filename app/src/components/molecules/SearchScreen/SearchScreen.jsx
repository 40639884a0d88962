import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palette } from "../../../theme";
import Gradient from "../../atoms/Gradient/Gradient";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import BackButton from "../BackButton/BackButton";
import Notice from "../Notice/Notice";
import Page from "../Page/Page";
import SearchField from "../SearchField/SearchField";
import { styles } from "./styles";

// A page whose header is a search field, ready for typing.
const SearchScreen = ({ complaint, children, ...field }) => (
    <Stack gap={0} fill>
        <Gradient style={{ paddingTop: useSafeAreaInsets().top }}>
            <Row style={styles.bar}>
                <BackButton />
                <SearchField
                    autoFocus
                    outlineColor={palette.card}
                    style={styles.field}
                    {...field}
                />
            </Row>
        </Gradient>
        <Page>{complaint ? <Notice tone="danger" title={complaint} /> : children}</Page>
    </Stack>
);

export default SearchScreen;
