import { StyleSheet } from "react-native";

export const GAP = 8;

export const styles = StyleSheet.create({
    calendarDay: { minHeight: 46, alignItems: "center", justifyContent: "center" },
    legend: { justifyContent: "center" },
    times: { margin: -GAP / 2 },
    time: { minWidth: "25%", padding: GAP / 2 },
    longTime: { width: "50%" },
    note: { padding: 14 },
});
