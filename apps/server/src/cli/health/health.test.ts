import { expect, it, onTestFinished } from "vitest";
import { startTestServer } from "../../../test/harness";
import { startSmtpInbox } from "../../../test/smtp-inbox";

it("names mail trouble in health and counts it, until a mail goes out again", async () => {
  const inbox = await startSmtpInbox();
  onTestFinished(inbox.close);
  const { call, context } = await startTestServer({ environment: { SMTP_URL: inbox.url } });
  const askForMail = () => call("POST /auth/email-link", { body: { email: "ana@example.com" } });

  inbox.refusing = true;
  await expect(askForMail()).rejects.toThrow();
  expect((await call("GET /health")).mail).toEqual({
    problem: "EENVELOPE",
    failingSince: "2026-03-14T12:00:00.000Z",
  });
  inbox.refusing = false;
  await askForMail();
  expect((await call("GET /health")).mail).toEqual({ problem: null, failingSince: null });
  expect(await context.metrics.registry.metrics()).toContain(
    'football_mails_total{lane="urgent",outcome="EENVELOPE"} 1',
  );
});
