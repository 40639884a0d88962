// Each helper turns SQL into a function of (db, ...parameters), prepared once per connection.
const statement = (execute) => (sql) => {
    const prepared = new WeakMap();
    return (db, ...parameters) => {
        if (!prepared.has(db)) prepared.set(db, db.prepare(sql));
        return execute(prepared.get(db), parameters);
    };
};

export const one = statement((query, parameters) => query.get(...parameters));
export const all = statement((query, parameters) => query.all(...parameters));
export const value = statement((query, parameters) => query.pluck().get(...parameters));
export const values = statement((query, parameters) => query.pluck().all(...parameters));
export const run = statement((query, parameters) => query.run(...parameters));

// Takes the write lock first, so that what `work` reads cannot change before it writes.
export const inTransaction = (db, work) => db.transaction(work).immediate();
