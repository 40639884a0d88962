import { createPersisted } from "./persisted";

const MOST = 8;

// Each entry is one of { q }, { genre }, { place } and { restaurant }.
export const useRecentSearches = createPersisted("recentSearches", { entries: [] });

export const keyOfEntry = ({ q, genre, place, restaurant }) =>
    JSON.stringify([q, genre, place?.id, restaurant?.id]);

export const rememberSearch = (entry) =>
    useRecentSearches.setState(({ entries }) => {
        const others = entries.filter((other) => keyOfEntry(other) !== keyOfEntry(entry));
        return { entries: [entry, ...others].slice(0, MOST) };
    });

export const forgetSearches = () => useRecentSearches.setState({ entries: [] });
