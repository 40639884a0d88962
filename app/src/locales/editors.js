export { en } from "./editors/en.js";
export { ja } from "./editors/ja.js";
