import { notAPicture, unsupportedFormat } from "./refusals.js";

const ACCEPTED = [/^\xff\xd8\xff/, /^\x89PNG/, /^RIFF.{4}WEBP/s];

const REFUSED_BY_NAME = {
    HEIC: /^.{4}ftyp(hei|hev|mif1|msf1)/s,
    AVIF: /^.{4}ftypavi/s,
    GIF: /^GIF8/,
    SVG: /<svg/i,
};

// Goes by a file's first bytes, never its name, so that only three decoders ever see an upload.
export const checkFormat = (bytes) => {
    const start = bytes.toString("latin1", 0, 1024);
    if (ACCEPTED.some((signature) => signature.test(start))) return;
    const format = Object.keys(REFUSED_BY_NAME).find((name) => REFUSED_BY_NAME[name].test(start));
    throw format ? unsupportedFormat(format) : notAPicture();
};
