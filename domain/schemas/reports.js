import { z } from "zod";
import { LIMITS } from "../limits.js";
import { japanDate } from "../time.js";
import { calendarDate, line, paragraphs, recordId } from "./fields.js";
import { saying } from "./issues.js";

// `now` is asked at each check, so one schema stays right past midnight.
export const reportSchema = (now) =>
    z.object({
        restaurantId: recordId,
        title: line({ max: LIMITS.reportTitle }),
        body: paragraphs({ min: LIMITS.reportBodyMin, max: LIMITS.reportBodyMax }),
        photoUrls: z.array(z.string().max(500)).max(LIMITS.reportPhotos).default([]),
        visitDate: calendarDate.refine(
            (date) => date <= japanDate(now()),
            saying("Choose today or an earlier date", "今日以前の日付を選んでください"),
        ),
    });
