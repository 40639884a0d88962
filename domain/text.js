export const countCharacters = (text) => [...text].length;

// Full-width letters and digits become ASCII, spaces and the invisible marks of pasted text go, and
// every kind of dash becomes "-". NFKC alone leaves ー, − and ‐ as they are.
export const compactAscii = (text) =>
    text
        .normalize("NFKC")
        .replace(/[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, "")
        .replace(/[ー−‐-―]/g, "-");

// A code as it is shown: "K7M4 QXR2".
export const inFours = (code) => code.match(/.{1,4}/g).join(" ");
