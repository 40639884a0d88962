// A symbol's description goes out as written, to say what no encoder would: "%E0%A4", or 1e999.
const textOf = (value) => {
    if (typeof value === "symbol") return value.description;
    const text = typeof value === "string" ? value : JSON.stringify(value ?? null);
    return encodeURIComponent(text.toWellFormed());
};

const jsonOf = (body) =>
    JSON.stringify(body, (_, value) =>
        typeof value === "symbol" ? `<raw ${value.description}>` : value,
    )?.replace(/"<raw (.*?)>"/g, "$1");

// An example as it goes over the wire. A list in its query repeats the key.
export const httpRequest = ({ line, as, params, query = {}, headers, body, payload }) => {
    const [method, pattern] = line.split(" ");
    const pathname = pattern.replace(/:(\w+)/g, (_, name) => textOf(params[name]));
    const pairs = Object.entries(query).flatMap(([name, given = []]) =>
        [given].flat().map((value) => `${name}=${textOf(value)}`),
    );
    return {
        method,
        path: pairs.length > 0 ? `${pathname}?${pairs.join("&")}` : pathname,
        headers: {
            ...(as && { authorization: `Bearer ${as.token}` }),
            ...(body !== undefined && { "content-type": "application/json" }),
            ...headers,
        },
        payload: payload ?? jsonOf(body),
    };
};
