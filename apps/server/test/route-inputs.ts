import { type Route, routes } from "@football/domain/api";
import type { RouteDefinition } from "@football/domain/api/common";
import fc from "fast-check";
import { z } from "zod";

type Schema = z.core.JSONSchema.JSONSchema;

/** Values that mean something in the test's world, by a pattern of "ROUTE field". */
export type KnownValues = [field: RegExp, values: unknown[]][];

const oddText = ["", " ", "__proto__", "constructor", "null", "-1", "0", "1e999", "2147483648"];
const syntax = ["%", "_", "\\", "'; --", "<b>", "{{x}} $t(x)", "(", "a\r\nb", "\0", "\ud800ab"];
const longText = ["9".repeat(15), "9".repeat(64), "é".repeat(5000), ",".repeat(300)];
const times = ["0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "2026-02-30T00:00:00Z"];
const cursors = ["999999999999999:a", `${"999999999999999.".repeat(4)}a`, "0.0.0.0.a"];
const otherTypes = [-1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, true, null, undefined, [], {}];

const hostile = fc.oneof(
  ...[oddText, syntax, longText, times, cursors, otherTypes].map((values) =>
    fc.constantFrom<unknown>(...values),
  ),
  fc.string({ unit: "binary" }),
  fc.jsonValue({ maxDepth: 2 }),
);

function valuesOf(schema: Schema, field: string, known: KnownValues): fc.Arbitrary<unknown> {
  const { anyOf, properties, required, items, pattern, minimum, maximum } = schema;
  const within = (part: unknown, name = field) => {
    const meaningful = known.find(([names]) => names.test(name))?.[1];
    return fc.oneof(
      { weight: 1, arbitrary: hostile },
      { weight: 2, arbitrary: valuesOf(part as Schema, name, known) },
      {
        weight: 6,
        arbitrary: meaningful
          ? fc.constantFrom(...meaningful)
          : valuesOf(part as Schema, name, known),
      },
    );
  };
  if (anyOf) return fc.oneof(...anyOf.map((option) => valuesOf(option, field, known)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (properties) {
    const fields = Object.entries(properties).map(([name, part]) => [
      name,
      within(part, `${field} ${name}`),
    ]);
    return fc.record<Record<string, unknown>>(Object.fromEntries(fields), {
      requiredKeys: required ?? [],
    });
  }
  if (items) return fc.array(within(items), { maxLength: 3 });
  if (schema.type === "integer") return fc.integer({ min: minimum, max: maximum });
  if (schema.type === "boolean") return fc.boolean();
  if (schema.type === "null") return fc.constant(null);
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.string({ unit: "grapheme", maxLength: schema.maxLength });
}

// An address cannot hold half of a surrogate pair.
function asTexts(values: unknown) {
  const text = (value: unknown) =>
    Buffer.from(typeof value === "string" ? value : (JSON.stringify(value) ?? "")).toString();
  return Object.fromEntries(
    Object.entries(values ?? {}).map(([name, value]) => [name, text(value)]),
  );
}

/** Requests for a route: mostly what its schemas allow, with hostile values here and there. */
export function inputsFor(route: Route, known: KnownValues) {
  const { params, query, body }: RouteDefinition = routes[route];
  const from = (schema?: z.ZodType) =>
    schema
      ? valuesOf(z.toJSONSchema(schema, { io: "input" }), route, known)
      : fc.constant(undefined);
  return fc.record({
    params: from(params).map(asTexts),
    query: from(query).map(asTexts),
    body: body ? fc.oneof({ weight: 9, arbitrary: from(body) }, hostile) : from(),
  });
}
