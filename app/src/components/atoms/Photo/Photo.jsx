import { Image } from "expo-image";
import { useDevice } from "../../../services/device";
import Gradient from "../Gradient/Gradient";
import Icon from "../Icon/Icon";
import Stack from "../Stack/Stack";
import { styles } from "./styles";

// `path` is a photo's `url` or `cardUrl`. Without one it draws a laid table.
const Photo = ({ path, label = "", style, ...props }) => {
    const { apiUrl } = useDevice();
    if (!path) {
        return (
            <Gradient kind="pastel" style={[styles.table, style]}>
                <Stack style={[styles.plate, styles.rim]}>
                    <Stack style={styles.plate}>
                        <Icon name="restaurant" tone="accent" size={22} />
                    </Stack>
                </Stack>
            </Gradient>
        );
    }
    return (
        <Image
            source={apiUrl + path}
            recyclingKey={path}
            accessibilityLabel={label}
            style={[styles.photo, style]}
            {...props}
        />
    );
};

export default Photo;
