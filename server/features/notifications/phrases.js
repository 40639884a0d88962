// Each event is a title and perhaps a sentence to go with it. Events are named by the kind of
// notification or, where it says more, by what ended the booking.
const en = {
    dateLocale: "en-GB",
    diner: {
        requested: ["Request sent", "We'll tell you as soon as the restaurant answers."],
        confirmed: ["Booking confirmed"],
        declined: ["Request declined", "The restaurant can't take this booking."],
        noAnswer: ["Request declined", "The restaurant didn't answer in time."],
        cancelled: ["Booking cancelled"],
        cancelledByRestaurant: ["The restaurant cancelled your booking"],
        accountClosed: ["Booking cancelled", "Your account can no longer hold bookings."],
        restaurantClosed: ["Booking cancelled", "The restaurant has left Soraseki."],
        completed: ["Thank you for your visit"],
        noShow: ["Marked as a no-show", "If this is a mistake, please call the restaurant."],
        reminder: ["Your table is coming up"],
    },
    manager: {
        requested: ["New booking request", "Please confirm or decline it."],
        confirmed: ["New booking"],
        noAnswer: ["Request expired", "It wasn't answered in time, so it was declined."],
        cancelled: ["Cancelled by the guest"],
        accountClosed: ["Booking cancelled", "The guest's account is no longer active."],
    },
    restaurant: ({ name, nameLatin }) => nameLatin ?? name,
    guest: (name) => name ?? "Former member",
    party: (size) => (size === 1 ? "1 person" : `${size} people`),
    night: (weekday) => ` (${weekday} night)`,
    reason: (words) => `Reason: ${words}`,
    points: (points) => `You earned ${points} points.`,
    reference: (code) => `Reference: ${code}`,
    footer: "Times are Japan time. Open Soraseki for the details.",
};

const ja = {
    dateLocale: "ja",
    diner: {
        requested: ["予約リクエストを送信しました", "お店から回答があり次第お知らせします。"],
        confirmed: ["予約が確定しました"],
        declined: ["予約は成立しませんでした", "お店がご予約をお受けできませんでした。"],
        noAnswer: ["予約は成立しませんでした", "期限までにお店から回答がありませんでした。"],
        cancelled: ["予約をキャンセルしました"],
        cancelledByRestaurant: ["お店が予約をキャンセルしました"],
        accountClosed: ["予約がキャンセルされました", "アカウントが利用できなくなったためです。"],
        restaurantClosed: ["予約がキャンセルされました", "お店がソラセキでの掲載を終了しました。"],
        completed: ["ご来店ありがとうございました"],
        noShow: ["ご来店が確認できませんでした", "お心当たりがない場合はお店にお電話ください。"],
        reminder: ["ご予約の時間が近づいています"],
    },
    manager: {
        requested: ["予約リクエストが届きました", "確定またはお断りの回答をお願いします。"],
        confirmed: ["新しい予約が入りました"],
        noAnswer: ["リクエストの回答期限が過ぎました", "自動的にお断りしました。"],
        cancelled: ["お客様が予約をキャンセルしました"],
        accountClosed: ["予約がキャンセルされました", "お客様のアカウントが無効になりました。"],
    },
    restaurant: ({ name }) => name,
    guest: (name) => (name ? `${name}様` : "退会したお客様"),
    party: (size) => `${size}名`,
    night: (weekday) => `（${weekday}曜深夜）`,
    reason: (words) => `理由：${words}`,
    points: (points) => `${points}ポイントを獲得しました。`,
    reference: (code) => `予約番号：${code}`,
    footer: "時刻は日本時間です。詳しくはソラセキのアプリでご確認ください。",
};

export const PHRASES = { en, ja };
