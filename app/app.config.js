const API_URL = process.env.API_URL ?? "";

if (!/^https?:\/\/./.test(API_URL)) {
    throw new Error(
        "Set API_URL to the address of the Soraseki API, such as https://api.example.com",
    );
}

export default {
    name: "Soraseki",
    slug: "soraseki",
    scheme: "soraseki",
    version: "1.0.0",
    platforms: ["ios", "android"],
    userInterfaceStyle: "light",
    extra: { apiUrl: API_URL.replace(/\/+$/, "") },
};
