// SQLite's own checkpoint comes right after a commit, when busy search threads are still reading
// the state before it. It can then never finish, and the write-ahead log would grow for as long
// as they stay busy. One that falls between commits does finish, and it waits for no reader.
const checkpointBetweenCommits = ({ db }) => void db.pragma("wal_checkpoint(PASSIVE)");

export default async (app) => {
    app.jobs.add({ every: 2000, step: checkpointBetweenCommits });
};
