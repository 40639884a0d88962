import { expoExport } from "./expoExport.js";

export default async () => {
    await expoExport("dev", ["--platform", "web"]);
};
