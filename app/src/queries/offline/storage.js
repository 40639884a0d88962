import AsyncStorage from "@react-native-async-storage/async-storage";

// A new version must still open test/fixtures/offline-v1.json: an update may land just before a
// day with no signal.
const VERSION = 1;

const INDEX = "soraseki.offline";

// Android cannot read back a row over 2 MB. Names are hashes, so their first digit spreads
// the records evenly.
const rowOf = (name) => `${INDEX}.${name[0]}`;
const ROWS = [..."0123456789abcdef"].map(rowOf);

// Null when what is stored belongs to another account or another version.
export const readCopy = async (accountId) => {
    const stored = await AsyncStorage.multiGet([INDEX, ...ROWS]);
    const [index, ...rows] = stored.map(([, text]) => JSON.parse(text));
    if (index?.version !== VERSION || index.accountId !== accountId) return null;
    return { bookmarks: index.bookmarks, records: Object.assign({}, ...rows) };
};

// Rewrites only the rows of the records that were added or dropped.
export const writeCopy = (accountId, { bookmarks, records }, changedNames) => {
    const rows = new Map(changedNames.map((name) => [rowOf(name), []]));
    for (const entry of Object.entries(records)) rows.get(rowOf(entry[0]))?.push(entry);
    return AsyncStorage.multiSet([
        ...[...rows].map(([key, entries]) => [key, JSON.stringify(Object.fromEntries(entries))]),
        [INDEX, JSON.stringify({ version: VERSION, accountId, bookmarks })],
    ]);
};

export const eraseCopy = () => AsyncStorage.multiRemove([INDEX, ...ROWS]);
