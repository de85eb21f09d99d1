import escapeHtml from "escape-html";
import type { Request, Response } from "express";
import { UI_LANGUAGES, type UiLanguage } from "../constants.ts";
import { PAGE_STYLE } from "./pageStyle.ts";

const RTL_LANGUAGES = new Set(["ar", "dv", "fa", "he", "ps", "sd", "ug", "ur", "yi"]);
const APP_NAMES: Record<UiLanguage, string> = { en: "Asimon", he: "אסימון" };
const ICON_URL =
  "data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 32 32'%3E" +
  "%3Ccircle cx='16' cy='16' r='11' fill='none' stroke='%2302756F' stroke-width='9'/%3E%3C/svg%3E";

/** Markup that is safe to send. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | string | number | null | undefined | HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (value === null || value === undefined) return "";
  if (Array.isArray(value)) return value.map(toMarkup).join("");
  return typeof value === "object" ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every value except the result of another `html` template. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(toMarkup)) };
}

export function getPreferredLanguage(request: Request): UiLanguage {
  return request.acceptsLanguages(...UI_LANGUAGES) === "he" ? "he" : "en";
}

/** The language of the labels around content in `language`. */
export function getLabelLanguage(language: string): UiLanguage {
  return language === "he" ? "he" : "en";
}

export interface PageContent {
  /** An ISO 639-1 code; it also sets the page's direction. */
  language: string;
  title: string;
  head?: Html;
  /** CSS that follows the shared rules. It is not escaped, so it must hold no user text. */
  style?: string;
  /** Shown opposite the wordmark. */
  headerAction?: Html;
  body: Html;
}

/** Sends a script-free page in the app's look, light or dark as the browser prefers. */
export function sendPage(response: Response, content: PageContent): void {
  const { language, title, head, style = "", headerAction, body } = content;
  const appName = APP_NAMES[getLabelLanguage(language)];
  const page = html`<!doctype html>
    <html lang="${language}" dir="${RTL_LANGUAGES.has(language) ? "rtl" : "ltr"}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${appName}</title>
        <meta property="og:site_name" content="${appName}" />
        <link rel="icon" href="${ICON_URL}" />
        ${head} ${{ markup: `<style>${PAGE_STYLE}${style}</style>` }}
      </head>
      <body>
        <header class="masthead">
          <span class="wordmark"><span class="ring"></span>${appName}</span>
          ${headerAction}
        </header>
        <main>${body}</main>
      </body>
    </html>`;
  response.type("html").send(page.markup);
}
