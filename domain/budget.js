export const BUDGET_BANDS = ["upTo1000", "upTo3000", "upTo5000", "upTo10000", "over10000"];

// A budget filter is a ceiling, except the top band, which stands alone.
export const bandsWithin = (budget) =>
    budget === "over10000" ? [budget] : BUDGET_BANDS.slice(0, BUDGET_BANDS.indexOf(budget) + 1);
