export const en = {
    title: "Notifications",
    titleWithUnread: "Notifications, {{count}} unread",
    unread: "New",
    markAllRead: "Mark all as read",
    empty: "Nothing here yet",
    emptyMessage: "Confirmations, changes and reminders for your bookings arrive here.",
    channel: "Bookings and reminders",
    many: "{{count}} unread notifications",
    checkBooking: "Check your booking",
    checkRequest: "Check your request",
};

export const ja = {
    title: "お知らせ",
    titleWithUnread: "お知らせ、未読{{count}}件",
    unread: "未読",
    markAllRead: "すべて既読にする",
    empty: "お知らせはまだありません",
    emptyMessage: "予約の確定や変更、リマインダーがここに届きます。",
    channel: "予約とリマインダー",
    many: "未読のお知らせが{{count}}件あります",
    checkBooking: "ご予約の状況をご確認ください",
    checkRequest: "リクエストの状況をご確認ください",
};
