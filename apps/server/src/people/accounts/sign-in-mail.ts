import type { Locale } from "@football/domain/languages";
import { html } from "hono/html";
import type { Mail } from "../../platform/mailer";
import { translator } from "../../platform/translate";

interface SignInMail {
  to: string;
  locale: Locale;
  link: string;
  code: string;
  minutes: number;
}

export async function writeSignInMail({
  to,
  locale,
  link,
  code,
  minutes,
}: SignInMail): Promise<Mail> {
  const t = translator(locale, "mail");
  const expiry = t("signIn.expiry", { minutes });
  const page = await html`<!doctype html>
    <html lang="${locale}">
      <body style="margin:0;padding:24px;background:#fdfdfc;color:#12110d;font:16px/1.5 sans-serif">
        <h1 style="font-size:20px">${t("signIn.subject")}</h1>
        <p>
          <a
            href="${link}"
            style="display:inline-block;padding:12px 24px;border-radius:9px;background:#0d74ce;color:#fff;font-weight:600;text-decoration:none"
            >${t("signIn.button")}</a
          >
        </p>
        <p>${t("signIn.code")}</p>
        <p style="font-size:30px;font-weight:700;letter-spacing:4px">${code}</p>
        <p style="color:#646464">${expiry}</p>
      </body>
    </html>`;
  return {
    to,
    subject: t("signIn.subject"),
    text: [t("signIn.link"), link, "", t("signIn.code"), code, "", expiry].join("\n"),
    html: page.toString(),
  };
}
