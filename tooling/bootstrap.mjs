// Runs before anything is installed, so it uses Node alone.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const root = fileURLToPath(new URL("..", import.meta.url));
const { packageManager } = JSON.parse(readFileSync(join(root, "package.json"), "utf8"));
const [command, ...commandArguments] = process.argv.slice(2);

Object.assign(process.env, {
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  TURBO_TELEMETRY_DISABLED: "1",
  TURBO_NO_UPDATE_NOTIFIER: "1",
});

function run(program, args, options) {
  const { status } = spawnSync(program, args, { stdio: "inherit", ...options });
  if (status !== 0) process.exit(status ?? 1);
}

// Set-up prints to stderr, which keeps stdout for the results of `evaluate` and `bench`.
function pnpm(...args) {
  run("npx", ["--yes", packageManager, ...args], {
    cwd: root,
    stdio: ["ignore", process.stderr, process.stderr],
    shell: process.platform === "win32",
  });
}

function install() {
  const lockfile = readFileSync(join(root, "pnpm-lock.yaml"), "utf8");
  const installed = join(root, "node_modules", ".installed-lock.yaml");
  if (existsSync(installed) && readFileSync(installed, "utf8") === lockfile) return;
  pnpm("install", "--frozen-lockfile", "--prod=false", "--config.confirmModulesPurge=false");
  writeFileSync(installed, lockfile);
}

function turbo(...args) {
  pnpm("exec", "turbo", "run", ...args);
}

// Paths in the arguments are relative to where the user typed the command.
function runTool(path, args = commandArguments) {
  const loader = import.meta.resolve("tsx");
  run(process.execPath, ["--import", loader, join(root, "tooling", path), ...args], {
    cwd: process.env.INIT_CWD,
  });
}

function build() {
  turbo("export:web", "--output-logs=errors-only");
  runTool("build.ts", []);
}

// npm passes SIGTERM on to a shell, which may die without passing it further.
function stopWithParent() {
  const { ppid, pid } = process;
  setInterval(() => process.ppid === ppid || process.kill(pid), 250).unref();
}

const commands = {
  build,
  prepare: build,
  async start() {
    build();
    stopWithParent();
    process.argv.splice(2, 1, "serve");
    await import("../dist/cli.mjs");
  },
  test() {
    turbo("format:check", "lint", "typecheck");
    turbo("test", "export:native", "--concurrency=2");
    build();
    turbo("test:browser");
  },
  evaluate: () => runTool("evaluate/main.ts"),
  train: () => runTool("train/main.ts"),
  bench() {
    build();
    runTool("bench/main.ts");
  },
  "keep-release"() {
    build();
    runTool("keep-release.ts");
  },
};

// pnpm runs `prepare` on every install, including the one below.
if (command !== "prepare" || !process.env.npm_config_user_agent?.startsWith("pnpm")) {
  install();
  await commands[command]();
}
