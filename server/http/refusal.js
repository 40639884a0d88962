// An expected failure, worded for the person who caused it.
export class Refusal extends Error {
    constructor(status, code, wording) {
        super(wording.en);
        Object.assign(this, { status, code, wording });
    }
}

// Declares a refusal. `wording` is {en, ja}, or a function that gives it from the details.
export const refusal =
    (status, code, wording) =>
    (...details) =>
        new Refusal(status, code, typeof wording === "function" ? wording(...details) : wording);

export const notFound = refusal(404, "notFound", {
    en: "We couldn't find that. It may have been removed.",
    ja: "見つかりませんでした。削除された可能性があります。",
});

export const found = (record) => {
    if (!record) throw notFound();
    return record;
};
