import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { client, sentOnce } from "./client";

export const fetchOwnReports = ({ signal, ...params }) =>
    client.get("/reports", { params, signal });

// A draft outlives the screen, so its key comes from its content: after a lost reply, even a
// restart cannot publish it twice.
export const publishReport = async (report) => {
    const key = await digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(report));
    return client.post("/reports", report, sentOnce(key));
};
