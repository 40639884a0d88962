import { runExpo } from "./expoCli.js";

export default async () => {
    await runExpo("dev", "export --platform web");
};
