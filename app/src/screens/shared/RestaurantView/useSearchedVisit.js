import { useRoute } from "@react-navigation/native";
import { useFilters } from "../../../stores/filters";

// The remembered party and, on a page opened from a search, its time and its day if that is after
// today. Elsewhere the last search's date is out of sight, and would make tonight look full.
export const useSearchedVisit = () => {
    const { party, date, time } = useFilters();
    if (!useRoute().params.fromSearch) return { party };
    return { party, time, ...(date && date !== "today" && { date }) };
};
