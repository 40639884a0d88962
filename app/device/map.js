import Constants from "expo-constants";
import { mapFor } from "./NativeMap";

export const Map = mapFor(Constants.expoConfig.extra.hasMapsKey);
