const longDateIn = (locale) => {
    const { format } = new Intl.DateTimeFormat(locale, { dateStyle: "long", timeZone: "UTC" });
    return (date) => format(Date.parse(date));
};

// "2027-01-08" as a message gives it: 8 January 2027, or 2027年1月8日.
export const writtenDate = { en: longDateIn("en-GB"), ja: longDateIn("ja") };
