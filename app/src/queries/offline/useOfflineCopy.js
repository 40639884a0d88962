import { replaceEqualDeep } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useMemo } from "react";
import { useCopy } from "./copy";
import { syncOfflineCopy } from "./sync";

const isSame = (one, other) => replaceEqualDeep(one, other) === one;

// The copy holds a list whole, while a query may have only its first pages.
const agrees = (fresh, kept) =>
    fresh.items
        ? isSame(fresh.items, kept.items.slice(0, fresh.nextCursor ? fresh.items.length : Infinity))
        : isSame(fresh, kept);

// Lends a query the phone's copy of its data, `pick(contents, detail)`, until the server answers.
// An answer that differs brings the copy up to date.
export const useOfflineCopy = (query, pick, detail) => {
    const { contents, askedAt } = useCopy();
    const kept = useMemo(() => contents && pick(contents, detail), [contents, pick, detail]);
    const { data, dataUpdatedAt, error, errorUpdatedAt, hasNextPage } = query;

    const isGone = error?.status === 404;
    const answeredAt = isGone ? errorUpdatedAt : dataUpdatedAt;
    const isBehind = useEffectEvent(() => kept && (isGone || !agrees(data, kept)));
    useEffect(() => {
        if (answeredAt > askedAt && isBehind()) syncOfflineCopy(answeredAt);
    }, [answeredAt, askedAt]);

    const isBetter = !data || (error?.isOffline && (askedAt > dataUpdatedAt || hasNextPage));
    return kept && isBetter ? { ...query, data: kept, hasNextPage: false } : query;
};
