import * as api from "../api/points";
import { paged } from "./paged";
import { ACCOUNT, PROFILE, useAccountPages } from "./session";
import { useOnceMutation } from "./useOnceMutation";

const POINTS = [ACCOUNT, "points"];

export const usePoints = () => useAccountPages(paged([...POINTS, "history"], api.fetchPoints));

export const useVouchers = () => useAccountPages(paged([...POINTS, "vouchers"], api.fetchVouchers));

const options = { meta: { refreshes: [POINTS, PROFILE] } };

export const useConvertPoints = () => useOnceMutation(api.convertPoints, options);

export const useRedeemVoucher = () => useOnceMutation(api.redeemVoucher, options);
