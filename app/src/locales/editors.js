export { en } from "./editors/en";
export { ja } from "./editors/ja";
