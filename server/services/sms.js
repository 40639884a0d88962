/**
 * The SMS interface, which settles as the mail interface does; `to` is in E.164. No sender comes
 * with the server, since each needs a vendor: hand one to `buildServer` as `sms`.
 *
 * @typedef {{ send(message: { to: string, text: string }): Promise }} SmsSender
 */
