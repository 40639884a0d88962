import { useMutation } from "@tanstack/react-query";
import { fetchOwnReports, publishReport } from "../api/reports";
import { paged } from "./paged";
import { ACCOUNT, useAccountPages } from "./session";

const REPORTS = [ACCOUNT, "reports"];

export const useOwnReports = () => useAccountPages(paged(REPORTS, fetchOwnReports));

export const usePublishReport = () =>
    useMutation({ mutationFn: publishReport, meta: { refreshes: [REPORTS, ["restaurant"]] } });
