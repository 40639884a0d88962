import { japanTime, wallClock } from "@soraseki/domain/time.js";
import { useDevice } from "../services/device";

const showsOtherTime = (zone, now = Date.now()) => wallClock(now, zone).time !== japanTime(now);

// Whether the phone's clock differs from Japan's, so that times need the label "Japan time".
export const useIsAbroad = () => showsOtherTime(useDevice().timeZone());
