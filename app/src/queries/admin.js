import { keepPreviousData, useMutation } from "@tanstack/react-query";
import { decide, fetchForAdmin } from "../api/admin";
import { paged } from "./paged";
import { ACCOUNT, useAccountPages, useAccountQuery } from "./session";

const ADMIN = [ACCOUNT, "admin"];

export const useAdminRecord = (...path) =>
    useAccountQuery({
        queryKey: [...ADMIN, ...path],
        queryFn: ({ signal }) => fetchForAdmin(path, { signal }),
    });

// The last list stays in view while the next loads, so one caller must keep to one `path`.
export const useAdminList = (path, filters = {}) =>
    useAccountPages({
        ...paged([...ADMIN, ...path, filters], (page) =>
            fetchForAdmin(path, { ...filters, ...page }),
        ),
        placeholderData: keepPreviousData,
        gcTime: 0,
    });

export const useDecide = () => useMutation({ mutationFn: decide });
