// Options for `refine`, or an issue to push, that carry their own wording in each language.
export const saying = (en, ja) => ({ params: { wording: { en, ja } } });

const REQUIRED = { en: "Required", ja: "入力してください" };
export const required = saying(REQUIRED.en, REQUIRED.ja);

const FORMATS = {
    email: { en: "Enter a valid email address", ja: "メールアドレスを正しく入力してください" },
    date: {
        en: "Enter a real date as YYYY-MM-DD",
        ja: "実在する日付をYYYY-MM-DDで入力してください",
    },
    datetime: {
        en: "Enter an ISO 8601 time with its offset",
        ja: "時差を含むISO 8601形式の日時で入力してください",
    },
};

export const figure = (number) => number.toLocaleString("en-US");

const BY_CODE = {
    custom: ({ params }) => params?.wording,
    invalid_format: ({ format }) => FORMATS[format],
    invalid_type: ({ expected }) =>
        ({
            number: { en: "Enter a number", ja: "数字で入力してください" },
            int: { en: "Enter a whole number", ja: "整数で入力してください" },
        })[expected] ?? { en: `Expected ${expected}`, ja: `${expected}型で指定してください` },
    invalid_value: ({ values }) => ({
        en: `Choose one of: ${values.join(", ")}`,
        ja: `次から選んでください: ${values.join(", ")}`,
    }),
    too_small: ({ origin, minimum }) =>
        origin === "array"
            ? { en: `Choose at least ${minimum}`, ja: `${minimum}つ以上選んでください` }
            : {
                  en: `Must be at least ${figure(minimum)}`,
                  ja: `${figure(minimum)}以上にしてください`,
              },
    too_big: ({ origin, maximum }) =>
        origin === "array"
            ? { en: `At most ${figure(maximum)} are allowed`, ja: `${figure(maximum)}件までです` }
            : {
                  en: `Must be at most ${figure(maximum)}`,
                  ja: `${figure(maximum)}以下にしてください`,
              },
};

const INVALID = { en: "Not a valid value", ja: "入力内容が正しくありません" };

// One wording for forms and the API. The issue must hold its input: zod's error maps always
// get it, and a finished issue has it when parsed with `reportInput`.
export const explainIssue = (issue, language) => {
    const isMissing = issue.code !== "custom" && (issue.input ?? "") === "";
    return (isMissing ? REQUIRED : (BY_CODE[issue.code]?.(issue) ?? INVALID))[language];
};
