import { parsePhoneNumberFromString } from "libphonenumber-js/max";
import { compactAscii } from "./text.js";

// A number with no country code is read as Japanese. Undefined when it is not a real number.
export const parsePhone = (typed) => {
    const phone = parsePhoneNumberFromString(compactAscii(typed), "JP");
    return phone?.isValid() ? phone : undefined;
};

export const formatPhone = (number) => {
    const phone = parsePhoneNumberFromString(number);
    return phone.country === "JP" ? phone.formatNational() : phone.formatInternational();
};
