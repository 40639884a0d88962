import { haversineMeters } from "@soraseki/domain/geo.js";
import { useState } from "react";
import { boundsAround } from "./bounds";

// A map's frame, which moves to `point` whenever that is a new object. `stayFor(point)` announces
// one that was picked on the map itself, so that the map does not jump from under the finger.
export const useMapFrame = (point, meters) => {
    const [frame, show] = useState(() => boundsAround([point], meters));
    const [followed, setFollowed] = useState({ point, meters });
    const [picked, stayFor] = useState(null);

    if (point !== followed.point || meters !== followed.meters) {
        setFollowed({ point, meters });
        stayFor(null);
        if (!picked || haversineMeters(picked, point) > 1) show(boundsAround([point], meters));
    }
    return { frame, show, stayFor };
};
