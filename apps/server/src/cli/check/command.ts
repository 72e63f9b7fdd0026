import type { Command } from "commander";
import { toolSettings } from "../with-data";
import { checkAddress } from "./address-check";
import { checkDatabase } from "./database-check";
import { checkFeeds } from "./feed-check";
import { type Finding, printFinding } from "./finding";
import { checkMail } from "./mail-check";
import { checkProvider } from "./provider-check";

interface CheckOptions {
  mailTo?: string;
  save: string;
}

async function check({ mailTo, save }: CheckOptions): Promise<void> {
  const settings = toolSettings("live");
  const findings: Finding[] = [];
  async function report(checking: Promise<Finding[]>): Promise<void> {
    for (const finding of await checking) {
      findings.push(finding);
      process.stdout.write(`${printFinding(finding)}\n`);
    }
  }
  await Promise.all(
    [
      checkDatabase(settings),
      checkAddress(settings),
      checkMail(settings, mailTo),
      checkProvider(settings, save),
      checkFeeds(settings),
    ].map(report),
  );

  const count = (wanted: Finding["verdict"]): number =>
    findings.filter(({ verdict }) => verdict === wanted).length;
  const conclusion = count("fault") > 0 ? "Not ready" : "Ready";
  process.stdout.write(
    `\n${conclusion}. Faults: ${count("fault")}. Warnings: ${count("warning")}.\n`,
  );
  if (count("fault") > 0) process.exitCode = 1;
}

export function addCheckCommand(program: Command): void {
  program
    .command("check")
    .description("try the settings for going live, and say what to change")
    .option("--mail-to <address>", "also send a test mail there")
    .option(
      "--save <folder>",
      "where to save provider replies that cannot be read",
      "unreadable-replies",
    )
    .action(check);
}
