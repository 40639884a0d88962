// "2027-01-08 19:00" in Japan, as epoch milliseconds.
export const at = (japanTime) => Date.parse(`${japanTime.replace(" ", "T")}+09:00`);

export const isoAt = (japanTime) => new Date(at(japanTime)).toISOString();
