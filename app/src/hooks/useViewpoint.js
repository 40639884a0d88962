import { JAPAN_ZONE } from "@soraseki/domain/time.js";
import { useDevice } from "../services/device";
import { usePlace } from "../stores/filters";
import { useHoursZone } from "../stores/hoursZone";

// Where distances are measured from, and the zone whose clock decides what is open.
export const useViewpoint = () => {
    const { lat, lng } = usePlace();
    const { timeZone } = useDevice();
    const { usesJapanTime } = useHoursZone();
    return { lat, lng, tz: usesJapanTime ? JAPAN_ZONE : timeZone() };
};
