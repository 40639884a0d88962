export * from "./palette";
export * from "./shape";
export * from "./type";
export * from "./useBottomSpace";
export * from "./useLayout";
