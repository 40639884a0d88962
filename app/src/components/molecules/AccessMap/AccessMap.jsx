import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { boundsAround } from "../../../utils/bounds";
import { useFormat } from "../../../utils/useFormat";
import { IconMark, StationMark } from "../../atoms/MapMark/MapMark";
import MapPane from "../MapPane/MapPane";

const SURROUNDINGS_METERS = 100;

// A restaurant, its station if it has one, and the straight line between them.
const AccessMap = ({ restaurant, ...props }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const name = format.name(restaurant);
    const { lat, lng, nearestStation: station } = restaurant;
    const route = useMemo(() => {
        const points = [station, { lat, lng }].filter(Boolean);
        return { frame: boundsAround(points, SURROUNDINGS_METERS), line: station && points };
    }, [lat, lng, station]);

    const markers = [
        station && {
            key: "station",
            at: station,
            label: t("search.station", { name: format.name(station) }),
            view: <StationMark />,
        },
        {
            key: "restaurant",
            at: restaurant,
            label: name,
            view: <IconMark icon="restaurant" large />,
            layer: 1,
        },
    ].filter(Boolean);

    return <MapPane label={t("map.route", { name })} markers={markers} {...route} {...props} />;
};

export default AccessMap;
