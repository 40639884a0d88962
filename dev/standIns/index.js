export { default as DateTimePicker } from "./DateTimePicker";
export { dial } from "./dial";
export { location, timeZone } from "./location";
export { apiUrl } from "./phoneSettings";
export { tokenStore } from "./tokenStore";
