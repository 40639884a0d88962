import { isWalkable } from "@soraseki/domain/geo.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { askPosition } from "../../../hooks/useLocate";
import { findStationsNear } from "../../../queries/listings";
import { useDevice } from "../../../services/device";

// The restaurant's position in the form, and the station that follows from it.
export const usePin = ({ control, getValues, setValue, clearErrors }) => {
    const { location } = useDevice();
    const [lat, lng, station] = useWatch({ control, name: ["lat", "lng", "nearestStation"] });
    const [fix, setFix] = useState({});
    const set = (name, value) => {
        setValue(name, value, { shouldDirty: true });
        clearErrors(name);
    };

    const move = async (to) => {
        setFix({});
        set("lat", to.lat);
        set("lng", to.lng);
        // With no suggestion, the server fills the station in on saving.
        set("nearestStation", null);
        const nearby = await findStationsNear(to).catch(() => null);
        const nearest = nearby?.items.find(isWalkable);
        const isStillThere = getValues("lat") === to.lat && getValues("lng") === to.lng;
        if (nearest && isStillThere) set("nearestStation", nearest);
    };

    const moveHere = async () => {
        setFix({ isPending: true });
        const { position, reason } = await askPosition(location);
        if (position) move(position);
        else setFix({ reason });
    };

    return {
        pin: lat === null ? null : { lat, lng },
        station,
        fix,
        move,
        moveHere,
        setStation: (chosen) => set("nearestStation", chosen),
    };
};
