import { onlineManager } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { useDevice } from "../../../services/device";
import Gradient from "../Gradient/Gradient";
import Icon from "../Icon/Icon";
import Stack from "../Stack/Stack";
import { styles } from "./styles";

// `path` is a photo's `url` or `cardUrl`. Without one, or when it cannot be loaded, it draws
// a laid table.
const Photo = ({ path, label = "", style, ...props }) => {
    const { apiUrl } = useDevice();
    const [failedPath, setFailedPath] = useState();
    useEffect(() => onlineManager.subscribe((isOnline) => isOnline && setFailedPath()), []);
    if (!path || path === failedPath) {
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
            cachePolicy="memory-disk"
            accessible={label !== ""}
            accessibilityLabel={label}
            onError={() => setFailedPath(path)}
            style={[styles.photo, style]}
            {...props}
        />
    );
};

export default Photo;
