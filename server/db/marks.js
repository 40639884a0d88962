import { run, value } from "./statements.js";

export const markAsDemo = run("INSERT OR IGNORE INTO databaseMarks VALUES ('demo')");

export const holdsDemoData = value("SELECT count(*) FROM databaseMarks WHERE name = 'demo'");
