import { AppState } from "react-native";

// Asked of Intl itself, since on iOS Hermes refuses some zones' names unless it gave them out.
const readZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

// Every card asks, and making a formatter is slow.
let zone = readZone();
AppState.addEventListener("change", () => (zone = readZone()));

export const timeZone = () => zone;
