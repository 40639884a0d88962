import { useDevice } from "./device";

/**
 * The props of the device's `Map`, a component that fills its parent. The device has none where
 * no map can be shown.
 *
 * @typedef {object} MapProps
 * @property {string} label
 * @property {Bounds} frame What to bring into view. The map moves whenever this is a new object.
 * @property {MapMarker[]} markers
 * @property {Point[]} [line] A walking line.
 * @property {boolean} [still] Only a picture: it cannot be moved.
 * @property {(view: {centre: Point, bounds: Bounds}) => void} [onSettle] Once it is shown, and
 *     after each move. Longitudes are within ±180, so `west` exceeds `east` over the date line.
 * @property {(point: Point) => void} [onPress] Beside the markers.
 * @property {(point: Point) => void} [onLongPress]
 * @property {(error: Error) => void} onFail The map could not be loaded.
 *
 * @typedef {object} MapMarker
 * @property {string} key Must change when `view` does, since phones keep a snapshot of it.
 * @property {Point} at
 * @property {string} label
 * @property {import("react").ReactNode} view Centred on the point.
 * @property {number} [layer] Higher ones lie on top; 0 by default.
 * @property {() => void} [onPress]
 *
 * @typedef {{lat: number, lng: number}} Point
 * @typedef {{north: number, south: number, east: number, west: number}} Bounds
 */
export const useHasMap = () => Boolean(useDevice().Map);
