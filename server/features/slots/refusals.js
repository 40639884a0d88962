import { LIMITS } from "@soraseki/domain/limits.js";
import { figure } from "@soraseki/domain/schemas/issues.js";
import { japanDate, japanTime } from "@soraseki/domain/time.js";
import { refusal } from "../../http/refusal.js";
import { writtenDate } from "../../http/writtenDate.js";

export const seatsAlreadyTaken = refusal(409, "seatsAlreadyTaken", ({ start, seatsTaken }) => ({
    en: `The ${japanTime(start)} slot on ${writtenDate.en(japanDate(start))} cannot have fewer seats than the ${seatsTaken} already booked.`,
    ja: `${writtenDate.ja(japanDate(start))} ${japanTime(start)}の枠は、予約済みの${seatsTaken}席より少なくできません。`,
}));

export const tooManySeats = refusal(422, "tooManySeats", {
    en: `A slot can have at most ${figure(LIMITS.slotSeats)} seats.`,
    ja: `1つの枠の席数は${figure(LIMITS.slotSeats)}席までです。`,
});

export const roomIsFull = refusal(409, "roomIsFull", {
    en: "Every seat in the room is booked or on sale at that time. If you have extra seats, tap the time and enter its total.",
    ja: "この時間帯は、お店の全席が予約済みか販売中です。臨時の席がある場合は、時刻をタップして席数を入力してください。",
});

export const slotIsBooked = refusal(409, "slotIsBooked", {
    en: "This slot has bookings or requests, so it cannot be removed. Stop its sales instead.",
    ja: "予約またはリクエストがある枠は削除できません。代わりに販売を停止してください。",
});

export const noPattern = refusal(422, "noPattern", {
    en: "This restaurant has no weekly pattern to go back to.",
    ja: "週間パターンが設定されていません。",
});
