import { View } from "react-native";
import Header from "../Header/Header";
import { styles } from "./styles";

// A header over a Page, a PagedList, or a QueryView that leads to one.
const Screen = ({ children, ...header }) => (
    <View style={styles.screen}>
        <Header {...header} />
        {children}
    </View>
);

export default Screen;
