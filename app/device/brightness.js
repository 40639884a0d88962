import * as Brightness from "expo-brightness";
import { Platform } from "react-native";

let ownLevel = null;
let latest = Promise.resolve();

// A restore must not overtake the raise before it. A screen that stays dim still shows the coupon.
const inTurn = (step) => () => (latest = latest.then(step).catch(() => {}));

export const brightness = {
    raise: inTurn(async () => {
        ownLevel ??= await Brightness.getBrightnessAsync();
        await Brightness.setBrightnessAsync(1);
    }),
    restore: inTurn(async () => {
        if (ownLevel === null) return;
        // On Android, setting the old level would pin it, and stop adaptive brightness.
        if (Platform.OS === "android") await Brightness.restoreSystemBrightnessAsync();
        else await Brightness.setBrightnessAsync(ownLevel);
        ownLevel = null;
    }),
};
