const MOST_STATEMENTS = 200;

const statementsByDb = new WeakMap();

const prepare = (db, sql) => {
    if (!statementsByDb.has(db)) statementsByDb.set(db, new Map());
    const statements = statementsByDb.get(db);
    const statement = statements.get(sql) ?? db.prepare(sql);
    // Put last again, so that the first is always the one unused for longest.
    statements.delete(sql);
    statements.set(sql, statement);
    if (statements.size > MOST_STATEMENTS) statements.delete(statements.keys().next().value);
    return statement;
};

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
