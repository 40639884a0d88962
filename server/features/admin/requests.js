import { LIMITS } from "@soraseki/domain/limits.js";
import { line, optional, recordId } from "@soraseki/domain/schemas/fields.js";
import { z } from "zod";
import { pageQuery } from "../../http/paging.js";
import { queueKind } from "./responses.js";

const q = line({ min: 0, max: LIMITS.keywords }).optional();
const only = optional(z.stringbool());
const ownerId = optional(recordId);

const paged = (filters) => pageQuery({ limit: 20 }).extend(filters);

export const FIND_QUERIES = {
    users: paged({ q, suspended: only }),
    restaurants: paged({ q, hidden: only, trending: only, userId: ownerId }),
    reports: paged({ q, hidden: only, restaurantId: ownerId, userId: ownerId }),
    photos: paged({ hidden: only, restaurantId: ownerId }),
    coupons: paged({ q, hidden: only, restaurantId: ownerId }),
};

export const queueQuery = pageQuery({ keyLength: 3 }).extend({ kind: optional(queueKind) });
