import { TOKYO_STATION_POINT } from "@soraseki/domain/japan.js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useMapFrame } from "../../../utils/useMapFrame";
import { PinMark } from "../../atoms/MapMark/MapMark";
import Text from "../../atoms/Text/Text";
import MapPane from "../MapPane/MapPane";
import { styles } from "./styles";

const SURROUNDINGS_METERS = 250;

// A small map on which a tap places the pin. Without a map it shows nothing.
const PinPicker = ({ pin, onChange }) => {
    const { t } = useTranslation();
    const { lat, lng } = pin ?? TOKYO_STATION_POINT;
    const centre = useMemo(() => ({ lat, lng }), [lat, lng]);
    const { frame, stayFor } = useMapFrame(centre, SURROUNDINGS_METERS);
    return (
        <MapPane
            label={t("map.picker")}
            frame={frame}
            markers={pin ? [{ key: "pin", at: pin, label: t("map.pin"), view: <PinMark /> }] : []}
            onPress={(point) => {
                stayFor(point);
                onChange(point);
            }}
            style={styles.map}
        >
            <Text variant="tag" tone="title" centred style={styles.hint}>
                {t(pin ? "map.tapToMove" : "map.tapToPlace")}
            </Text>
        </MapPane>
    );
};

export default PinPicker;
