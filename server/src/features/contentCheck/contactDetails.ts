import { isValidPhoneNumber, type CountryCode } from "libphonenumber-js";
import { LinkifyIt, type Match } from "linkify-it";
import type { Violation } from "./violation.ts";

const linkify = new LinkifyIt({ fuzzyLink: true });
// Most texts have no link or address; this test is much cheaper than linkify's scan.
const LINK_HINT = /\w\.[a-z]{2}|:\/\//i;
// Hosts that writers cite as sources.
const REFERENCE_HOST =
  /(?:^|\.)(?:edu|gov|(?:ac|edu|gov|nhs)\.[a-z]{2}|who\.int|(?:wikipedia|wikimedia|wiktionary|wikisource|doi|arxiv|jstor|archive|gutenberg|science|pnas|plos|ourworldindata|sefaria|benyehuda)\.org|(?:nature|britannica|sciencedirect|thelancet|bmj|etymonline)\.com|hebrew-academy\.org\.il)$/;

// The lookarounds exclude decimals, amounts and parts of longer numbers.
const PHONE_CANDIDATE = /(?<![\d$€£₪]|\d[.,-])[+(]?\d(?:[ ().\-–]{0,2}\d){8,13}(?![.,-]?\d)/g;
// North American and Israeli groupings identify a phone number even in an unassigned range.
const GROUPED_FORMAT =
  /^(?:(?:\+?1[ .-])?(?:\(\d{3}\) ?|\d{3}[.-])\d{3}[.-]\d{4}|0\d{1,2}[ -]\d{3}[ -]?\d{4})$/;
// Years and quantities never start with "+" or "0", and lists of them are not grouped 3-3-4.
const DIALED_FORMAT = /^\(?[+0]|^\d{3} ?\d{3} ?\d{4}$/;
const PHONE_COUNTRIES: CountryCode[] = ["IL", "US", "GB"];

function isPhoneNumber(candidate: string): boolean {
  if (GROUPED_FORMAT.test(candidate)) return true;
  return (
    DIALED_FORMAT.test(candidate) &&
    PHONE_COUNTRIES.some((country) => isValidPhoneNumber(candidate, country))
  );
}

function isPromotionalLink(link: Match): boolean {
  // A bare domain is usually a name ("Amazon.com") or a missing space ("slept well.It helps").
  if (link.schema === "" && !/^www\.|\.[a-z]{2,}\/./i.test(link.raw)) return false;
  return !URL.canParse(link.url) || !REFERENCE_HOST.test(new URL(link.url).hostname);
}

/** Finds an email address, a phone number, or a link to anything but a reference site. */
export function findContactDetails(text: string): Violation | null {
  const links = LINK_HINT.test(text) ? (linkify.match(text) ?? []) : [];
  for (const link of links) {
    if (link.schema === "mailto:") return { ruleId: "privateDetails", matchedText: link.raw };
    if (isPromotionalLink(link)) return { ruleId: "advertising", matchedText: link.raw };
  }
  const phoneNumber = text.match(PHONE_CANDIDATE)?.find(isPhoneNumber);
  return phoneNumber ? { ruleId: "privateDetails", matchedText: phoneNumber } : null;
}
