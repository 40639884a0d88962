const statementsByDb = new WeakMap();

const prepare = (db, sql) => {
    if (!statementsByDb.has(db)) statementsByDb.set(db, new Map());
    const statements = statementsByDb.get(db);
    if (!statements.has(sql)) statements.set(sql, db.prepare(sql));
    return statements.get(sql);
};

export const countComposed = (db) => statementsByDb.get(db)?.size ?? 0;

// For SQL whose shape follows the filters in use. `compose(bind, ...details)` returns the text,
// with `bind(value)` wherever a value goes, so searches of one shape share a prepared statement.
export const composed =
    (compose) =>
    (db, ...details) => {
        const values = {};
        let count = 0;
        const bind = (value) => {
            count += 1;
            values[`v${count}`] = value;
            return `:v${count}`;
        };
        return prepare(db, compose(bind, ...details)).all(values);
    };

export const allOf = (conditions) => `(${conditions.filter(Boolean).join(" AND ") || "true"})`;

export const anyOf = (conditions) => `(${conditions.filter(Boolean).join(" OR ") || "false"})`;

// With a bare parameter as its limit, SQLite would prepare the statement again on every run.
export const limitSql = (bind, rows) => `LIMIT ${bind(rows)} + 0`;
