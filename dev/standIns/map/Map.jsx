import { palette } from "@soraseki/app/src/theme";
import { map as createMap, polyline } from "leaflet";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { phoneSettings } from "../phoneSettings";
import "./map.css";
import Marker from "./Marker";

const cornersOf = ({ north, south, east, west }) => [
    [south, west],
    [north, east],
];

const OPTIONS = {
    minZoom: 4.5,
    maxZoom: 20,
    maxBounds: cornersOf({ north: 56, south: 10, east: 165, west: 110 }),
    zoomSnap: 0,
    wheelPxPerZoomLevel: 25,
    zoomControl: false,
    // The base map is redrawn on each move, and Leaflet's CSS animation reports none.
    zoomAnimation: false,
    trackResize: false,
};

const pointOf = ({ lat, lng }) => ({ lat, lng });

const viewOf = (map) => {
    const bounds = map.getBounds();
    const { lat: north, lng: east } = bounds.getNorthEast().wrap();
    const { lat: south, lng: west } = bounds.getSouthWest().wrap();
    return { centre: pointOf(map.getCenter()), bounds: { north, south, east, west } };
};

const LeafletMap = ({ label, frame, markers, line, still, ...handlers }) => {
    const container = useRef(null);
    const canvas = useRef(null);
    const [map, setMap] = useState(null);
    const [firstFrame] = useState(frame);
    const tell = useEffectEvent((handler, news) => handlers[handler]?.(news));

    useEffect(() => {
        const created = createMap(container.current, OPTIONS).on({
            load: () => setMap(created),
            moveend: () => tell("onSettle", viewOf(created)),
            click: ({ latlng }) => tell("onPress", pointOf(latlng)),
            contextmenu: ({ latlng }) => tell("onLongPress", pointOf(latlng)),
        });
        created.fitBounds(cornersOf(firstFrame)).attributionControl.setPrefix(false);
        // A covered screen has no size, and its map keeps the one that it had.
        const sizes = new ResizeObserver(([{ contentRect }]) => {
            if (contentRect.height > 0) created.invalidateSize();
        });
        sizes.observe(container.current);
        return () => {
            sizes.disconnect();
            created.off("moveend").remove();
        };
    }, [firstFrame]);

    useEffect(() => {
        if (!map) return;
        import("./basemap")
            .then(({ addBasemap }) => canvas.current && addBasemap(map, canvas.current))
            .catch((error) => tell("onFail", error));
    }, [map]);

    useEffect(() => {
        if (frame === firstFrame) return;
        const animate = !matchMedia("(prefers-reduced-motion)").matches;
        map?.flyToBounds(cornersOf(frame), { animate, duration: 0.35 });
    }, [map, frame, firstFrame]);

    useEffect(() => {
        if (!map || !line) return undefined;
        const drawn = polyline(line.map(pointOf), {
            className: "walking-line",
            color: palette.action,
            weight: 6,
            dashArray: "0 11",
            interactive: false,
        }).addTo(map);
        return () => drawn.remove();
    }, [map, line]);

    return (
        <>
            <div ref={container} role="region" aria-label={label} inert={still} className="map">
                <canvas ref={canvas} />
            </div>
            {map && markers.map(({ key, ...marker }) => <Marker key={key} map={map} {...marker} />)}
        </>
    );
};

export default phoneSettings().hasMap ? LeafletMap : null;
