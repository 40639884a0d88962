import { divIcon, marker } from "leaflet";
import { useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";

const Marker = ({ map, at: { lat, lng }, label, view, layer = 0, onPress }) => {
    const [holder] = useState(() => document.createElement("div"));
    const interactive = Boolean(onPress);
    const press = useEffectEvent(() => onPress());

    useEffect(() => {
        const icon = divIcon({ html: holder, className: "map-marker", iconSize: [0, 0] });
        const options = { icon, interactive, keyboard: false, zIndexOffset: layer * 1000 };
        // Leaflet's own click, since it leaves out the one that ends a drag.
        const placed = marker([lat, lng], options).on("click", () => press());
        placed.addTo(map);
        return () => placed.remove();
    }, [map, holder, lat, lng, layer, interactive]);

    return createPortal(
        interactive ? (
            <button aria-label={label}>{view}</button>
        ) : (
            <div role="img" aria-label={label}>
                {view}
            </div>
        ),
        holder,
    );
};

export default Marker;
