import { z } from "zod";
import { VOUCHER } from "../points.js";
import { code, recordId } from "./fields.js";

export const redeemSchema = z.object({ code: code(VOUCHER.codeLength), restaurantId: recordId });
