/* As on a phone, a covered screen keeps its size. With none, FlashList measures every card as
   flat, and draws and fetches more until it crashes. */
#root div[style*="display: none"] {
    display: flex !important;
    visibility: hidden;
}
