const asColumn = (value) => {
    if (typeof value === "boolean") return Number(value);
    return value && typeof value === "object" ? JSON.stringify(value) : value;
};

// A request's fields, as SQLite stores them. Values that are stored already pass unchanged.
export const asRow = (record) =>
    Object.fromEntries(Object.entries(record).map(([name, value]) => [name, asColumn(value)]));
