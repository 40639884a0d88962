export { apiUrl } from "./apiUrl";
export { brightness } from "./brightness";
export { default as DateTimePicker } from "./DateTimePicker";
export { dial } from "./dial";
export { formFile } from "./formFile";
export { location } from "./location";
export { push } from "./push";
export { timeZone } from "./timeZone";
export { tokenStore } from "./tokenStore";
