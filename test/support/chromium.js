import which from "which";

export const launchOptions = {
    executablePath: which.sync(process.env.CHROMIUM ?? "chromium"),
    args: ["--disable-gpu", "--disable-quic"],
};
