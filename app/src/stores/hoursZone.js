import { createPersisted } from "./persisted";

// "Open now" follows the phone's clock until the diner asks for Japan's.
export const useHoursZone = createPersisted("hoursZone", { usesJapanTime: false });

export const chooseJapanTime = (usesJapanTime) => useHoursZone.setState({ usesJapanTime });
