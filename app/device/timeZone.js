import { JAPAN_ZONE } from "@soraseki/domain/time.js";
import { getCalendars } from "expo-localization";

export const timeZone = () => getCalendars()[0].timeZone ?? JAPAN_ZONE;
