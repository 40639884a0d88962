import nodemailer from "nodemailer";

/**
 * The mail interface. `send` resolves once the message is accepted, and rejects otherwise. It must
 * settle within a minute, after which the outbox offers the message again.
 *
 * @typedef {{ send(message: { to: string, subject: string, text: string }): Promise }} MailSender
 */

const TIMEOUTS = {
    dnsTimeout: 10_000,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
};

export const createSmtpMail = ({ url, from }) => {
    const transport = nodemailer.createTransport({ url, ...TIMEOUTS });
    return {
        // As an object, the address is never read as a list of recipients.
        send: ({ to, subject, text }) =>
            transport.sendMail({ from, to: { address: to }, subject, text }),
    };
};
