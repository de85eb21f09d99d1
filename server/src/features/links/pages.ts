import type { UiLanguage } from "../../constants.ts";
import { getLabelLanguage, html, type Html, type PageContent } from "../../http/page.ts";
import type { Article } from "../articles/schemas.ts";
import { MESSAGES } from "./messages.ts";
import { createArticleStyle, UNAVAILABLE_STYLE } from "./styles.ts";

const APP_URL = "asimon://";
const WORDS_PER_MINUTE = 200;

function renderPreviewTags({ title, teaser, url, sections }: Article): Html {
  const photo = sections.find((section) => section.photo)?.photo;
  const photoUrl = photo && new URL(`../photos/${photo.id}`, url).href;
  return html`<meta name="description" content="${teaser}" />
    <link rel="canonical" href="${url}" />
    <meta property="og:type" content="article" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${teaser}" />
    <meta property="og:url" content="${url}" />
    ${photoUrl && html`<meta property="og:image" content="${photoUrl}" />`}
    <meta name="twitter:card" content="${photo ? "summary_large_image" : "summary"}" />`;
}

function renderCover(article: Article, labelLanguage: UiLanguage): Html {
  const { topics, formatReadingTime } = MESSAGES[labelLanguage];
  const dateFormat = new Intl.DateTimeFormat(labelLanguage === "he" ? "he" : "en-GB", {
    dateStyle: "long",
    timeZone: "UTC",
  });
  return html`<header class="cover">
    <p class="details" lang="${labelLanguage}">
      <span class="chip">${topics[article.topicId]}</span>
      <bdi>${formatReadingTime(Math.ceil(article.wordCount / WORDS_PER_MINUTE))}</bdi>
    </p>
    <h1>${article.title}</h1>
    <p class="teaser">${article.teaser}</p>
    <p class="details">
      <bdi class="author">${article.author.displayName}</bdi>
      <time datetime="${article.publishedAt}" lang="${labelLanguage}" dir="auto">
        ${dateFormat.format(new Date(article.publishedAt))}
      </time>
    </p>
  </header>`;
}

function renderSection({ text, photo }: Article["sections"][number]): Html {
  const paragraphs = text.split("\n\n").filter(Boolean);
  // The caption describes the photo, so `alt` stays empty.
  const figure =
    photo &&
    html`<figure>
      <img src="/photos/${photo.id}" width="${photo.width}" height="${photo.height}" alt="" />
      ${photo.caption && html`<figcaption>${photo.caption}</figcaption>`}
    </figure>`;
  return html`${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}${figure}`;
}

export function createArticlePage(article: Article, shortCode: string): PageContent {
  const labelLanguage = getLabelLanguage(article.language);
  const { takeaway, openInApp, invitationTitle, invitation } = MESSAGES[labelLanguage];
  const appLink = `${APP_URL}a/${shortCode}`;
  return {
    language: article.language,
    title: article.title,
    head: renderPreviewTags(article),
    style: createArticleStyle(article.topicId),
    headerAction: html`<a class="button compact" href="${appLink}">${openInApp}</a>`,
    body: html`<article>
        ${renderCover(article, labelLanguage)} ${article.sections.map(renderSection)}
        <section class="takeaway">
          <h2 lang="${labelLanguage}"><span class="ring"></span>${takeaway}</h2>
          <p>${article.takeaway}</p>
        </section>
      </article>
      <section class="card invitation" lang="${labelLanguage}" dir="auto">
        <h2>${invitationTitle}</h2>
        <p class="muted">${invitation}</p>
        <a class="button" href="${appLink}">${openInApp}</a>
      </section>`,
  };
}

export function createUnavailablePage(language: UiLanguage): PageContent {
  const { unavailableTitle, unavailable, openApp } = MESSAGES[language];
  return {
    language,
    title: unavailableTitle,
    style: UNAVAILABLE_STYLE,
    body: html`<span class="ring"></span>
      <h1>${unavailableTitle}</h1>
      <p class="muted">${unavailable}</p>
      <a class="button" href="${APP_URL}">${openApp}</a>`,
  };
}
