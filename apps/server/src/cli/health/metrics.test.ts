import { expect, it } from "vitest";
import { startTestServer } from "../../../test/harness";

it("serves metrics on a port of their own, and only when asked to", async () => {
  expect((await startTestServer()).metricsUrl).toBeUndefined();

  const server = await startTestServer({ environment: { METRICS_PORT: "0" }, runsJobs: true });
  await server.call("GET /feed", { query: { teams: "987654" } });
  const scrape = async () => (await fetch(server.metricsUrl ?? "")).text();
  await expect.poll(scrape).toContain('football_job_seconds_count{job="live-scores",outcome="ok"}');

  const metrics = await scrape();
  expect(metrics).toContain(
    'football_request_seconds_count{method="GET",route="/api/feed",status="200"} 1',
  );
  expect(metrics).toMatch(/^nodejs_eventloop_lag_p99_seconds \d/m);
  expect(metrics).toMatch(/^football_provider_request_seconds_count\{outcome="ok"\} [1-9]/m);
  expect(metrics).toMatch(/^football_feeds_failing 0$/m);
  expect(metrics).not.toContain("987654");
  expect(server.metricsUrl).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});
