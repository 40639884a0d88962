import { client, sentOnce } from "./client";

export const fetchPoints = ({ signal, ...params }) => client.get("/points", { params, signal });

export const fetchVouchers = ({ signal, ...params }) => client.get("/vouchers", { params, signal });

export const convertPoints = (body, key) => client.post("/vouchers/convert", body, sentOnce(key));

export const redeemVoucher = (body, key) =>
    client.post("/manager/vouchers/redeem", body, sentOnce(key));
