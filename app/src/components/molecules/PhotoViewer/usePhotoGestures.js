import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const WHOLE = { scale: 1, x: 0, y: 0 };
const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;
const PULL_TO_CLOSE = 140;
// A flick counts for the distance that it would cover in this many seconds.
const COAST = 0.15;

// The photos lie side by side in a strip. A whole photo is swiped aside or pulled away; a zoomed
// one is moved about. `shape` is the photo's width over its height.
export const usePhotoGestures = ({ index, count, width, height, shape, onIndex, onClose }) => {
    const stripX = useSharedValue(-index * width);
    const pull = useSharedValue(0);
    const zoom = useSharedValue(WHOLE);
    const touchedAt = useSharedValue({ x: 0, y: 0 });
    const drag = useSharedValue("swipe");

    useEffect(() => {
        stripX.set(withTiming(-index * width));
        zoom.set(WHOLE);
    }, [index, width, stripX, zoom]);

    const withinEdges = ({ scale, x, y }) => {
        "worklet";
        const photoWidth = Math.min(width, height * shape) * scale;
        const spareX = Math.max(0, photoWidth - width) / 2;
        const spareY = Math.max(0, photoWidth / shape - height) / 2;
        return { scale, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
    };

    // The point of the photo under the fingers stays under them.
    const zoomedAt = (screenX, screenY, wanted) => {
        "worklet";
        const before = zoom.get();
        const scale = clamp(wanted, 1, MAX_SCALE);
        const [x, y, growth] = [screenX - width / 2, screenY - height / 2, scale / before.scale];
        return withinEdges({
            scale,
            x: x - (x - before.x) * growth,
            y: y - (y - before.y) * growth,
        });
    };

    const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
        drag.set("move");
        zoom.set(zoomedAt(focalX, focalY, zoom.get().scale * scaleChange));
    });

    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .maxDistance(30)
        .onEnd(({ x, y }) => {
            zoom.set(withTiming(zoomedAt(x, y, zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE)));
        });

    const pan = Gesture.Pan()
        .averageTouches(true)
        .onBegin(({ x, y }) => touchedAt.set({ x, y }))
        .onStart(({ numberOfPointers, x, y }) => {
            const from = touchedAt.get();
            if (zoom.get().scale > 1 || numberOfPointers > 1) drag.set("move");
            else drag.set(Math.abs(y - from.y) > Math.abs(x - from.x) ? "pull" : "swipe");
        })
        .onChange(({ changeX, changeY }) => {
            const { scale, x, y } = zoom.get();
            if (drag.get() === "swipe") stripX.set(stripX.get() + changeX);
            else if (drag.get() === "pull") pull.set(pull.get() + changeY);
            else zoom.set(withinEdges({ scale, x: x + changeX, y: y + changeY }));
        })
        .onEnd(({ translationX, velocityX, velocityY }) => {
            if (drag.get() === "pull" && Math.abs(pull.get() + velocityY * COAST) > PULL_TO_CLOSE) {
                scheduleOnRN(onClose);
                return;
            }
            const swiped = drag.get() === "swipe" ? translationX + velocityX * COAST : 0;
            const step = Math.abs(swiped) > width / 4 ? -Math.sign(swiped) : 0;
            const next = clamp(index + step, 0, count - 1);
            stripX.set(withTiming(-next * width));
            pull.set(withTiming(0));
            scheduleOnRN(onIndex, next);
        });

    return {
        gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
        stripStyle: useAnimatedStyle(() => ({
            transform: [{ translateX: stripX.get() }, { translateY: pull.get() }],
        })),
        zoomStyle: useAnimatedStyle(() => {
            const { scale, x, y } = zoom.get();
            return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
        }),
        backdropStyle: useAnimatedStyle(() => ({ opacity: 1 - Math.abs(pull.get()) / height })),
    };
};
