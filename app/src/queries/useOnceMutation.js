import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";

// Each distinct body keeps one idempotency key until it has succeeded, so that neither a double
// tap nor Retry after a lost reply can do it twice.
export const useOnceMutation = (send, options) => {
    const keys = useRef({});
    return useMutation({
        ...options,
        mutationFn: async (body) => {
            const sameBody = JSON.stringify(body);
            const answer = await send(body, (keys.current[sameBody] ??= randomUUID()));
            delete keys.current[sameBody];
            return answer;
        },
    });
};
