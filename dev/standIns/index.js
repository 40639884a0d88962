export { brightness } from "./brightness";
export { default as DateTimePicker } from "./DateTimePicker";
export { dial } from "./dial";
export { formFile } from "./formFile";
export { location, timeZone } from "./location";
export { default as Map } from "./map/Map";
export { apiUrl } from "./phoneSettings";
export { push } from "./push";
export { tokenStore } from "./tokenStore";
