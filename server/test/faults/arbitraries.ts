import fc, { type Arbitrary } from "fast-check";
import document from "../../openapi.json" with { type: "json" };
import { encodeCursor } from "../../src/http/pagination.ts";

const EDGE_STRINGS = [
  "",
  " ",
  "\u0000",
  "a\u0000 long enough text",
  "\ud800 long enough text",
  "\u202e",
  "' OR 1=1 --",
  "{a,b}",
  "%",
  "\\",
  "<b>markup</b> and text",
  "en",
  "he",
  "2027-01",
  "0000-01",
  "2027-13",
  "012345",
  "dana@example.com",
  "A sentence that is long enough to pass.",
  "משפט ארוך מספיק כדי לעבור.",
  "a".repeat(5000),
];
const EDGE_NUMBERS = [0, 1, 1, 1, 2, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308];
const EDGE_DATES = ["2027-01-10", "0000-01-01", "0001-01-01", "9999-12-31", "2027-02-30"];
const EDGE_TIMES = EDGE_DATES.flatMap((date) =>
  ["Z", "+23:59", ".1234567891Z"].map((suffix) => `${date}T00:00:00${suffix}`),
);

export const textArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_STRINGS),
  fc.string({ unit: "binary" }),
);

/** Generates values that mostly follow an OpenAPI schema, and name the rows in `knownIds`. */
export function createArbitraries(knownIds: string[]) {
  const idArbitrary = fc.oneof({ weight: 5, arbitrary: fc.constantFrom(...knownIds) }, fc.uuid());
  const numberArbitrary = fc.constantFrom(...EDGE_NUMBERS);
  const timeArbitrary = fc.constantFrom(...EDGE_TIMES);
  const positionArbitrary = fc.tuple(timeArbitrary, idArbitrary);
  const streamArbitrary = fc.record({
    topicId: fc.constantFrom("health", "arts"),
    isChosen: fc.boolean(),
    weight: numberArbitrary,
    servedCount: numberArbitrary,
    position: fc.option(positionArbitrary),
  });
  const cursorArbitrary = fc
    .oneof(
      fc.jsonValue(),
      numberArbitrary,
      positionArbitrary,
      fc.array(
        fc.oneof(
          timeArbitrary,
          fc.constantFrom(...EDGE_DATES),
          idArbitrary,
          numberArbitrary,
          textArbitrary,
        ),
        { minLength: 2, maxLength: 3 },
      ),
      fc.record({
        startedAt: timeArbitrary,
        streams: fc.array(streamArbitrary, { maxLength: 2 }),
        seenPosition: positionArbitrary,
      }),
    )
    .map(encodeCursor);
  const formatArbitraries = {
    uuid: idArbitrary,
    date: fc.constantFrom(...EDGE_DATES),
    base64url: cursorArbitrary,
  };

  function createConformingArbitrary(schema): Arbitrary<unknown> {
    if (schema.$ref)
      return createArbitrary(document.components.schemas[schema.$ref.split("/").at(-1)]);
    if (schema.enum) return fc.constantFrom(...schema.enum);
    const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf;
    if (alternatives) return fc.oneof(...alternatives.map(createArbitrary));

    switch ([schema.type].flat()[0]) {
      case "object": {
        const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
          name,
          createArbitrary(field),
        ]);
        return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
      }
      case "array":
        return fc.array(createArbitrary(schema.items), { maxLength: 3 });
      case "boolean":
        return fc.boolean();
      case "integer":
      case "number":
        return numberArbitrary;
      default:
        return formatArbitraries[schema.format] ?? textArbitrary;
    }
  }

  function createArbitrary(schema): Arbitrary<unknown> {
    return fc.oneof(
      { weight: 20, arbitrary: createConformingArbitrary(schema) },
      fc.jsonValue({ maxDepth: 2 }),
    );
  }

  return { createArbitrary };
}
