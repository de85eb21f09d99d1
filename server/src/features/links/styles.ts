import type { TopicId } from "../../constants.ts";

const TOPIC_SHADES: Record<TopicId, [dark: string, light: string]> = {
  science: ["#1B4F8F", "#8DBBF5"],
  technology: ["#3B3C8F", "#ABADF7"],
  history: ["#6B4226", "#DDB08C"],
  psychology: ["#5E3585", "#CDA8F0"],
  health: ["#972B43", "#F79DAF"],
  food: ["#9C3F10", "#F8AC80"],
  economics: ["#155C47", "#7FD6B5"],
  society: ["#125A6E", "#7FCFE6"],
  nature: ["#3D5F1A", "#AED581"],
  language: ["#822A68", "#EFA0D6"],
  philosophy: ["#3C4656", "#B4C0D3"],
  arts: ["#735400", "#E8C560"],
};

export function createArticleStyle(topicId: TopicId): string {
  const [darkShade, lightShade] = TOPIC_SHADES[topicId];
  return `
:root { --fill: ${darkShade}; --accent: ${darkShade} }
@media (prefers-color-scheme: dark) { :root { --accent: ${lightShade} } }
article { display: grid; gap: 20px }
article > p { font: 1.125rem/1.6 var(--reading); white-space: pre-line }
.cover { position: relative; isolation: isolate; overflow: hidden; display: grid; gap: 12px;
  margin-bottom: 8px; padding: clamp(24px, 6vw, 40px); border-radius: 28px;
  background: var(--fill); color: #FFFFFF }
.cover::before { content: ""; position: absolute; z-index: -1; top: -90px; inset-inline-end: -70px;
  width: 130px; height: 130px; border: 60px solid #FFFFFF17; border-radius: 50% }
.details { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 12px; font-size: .875rem }
.chip { padding: 6px 14px; border-radius: 16px; background: #FFFFFF24; font-weight: 600 }
.cover h1 { margin-top: 40px }
.teaser { margin-bottom: 12px; font-size: 1.0625rem; color: #FFFFFFE0 }
.author { font-weight: 600 }
img { display: block; width: 100%; height: auto; border-radius: 12px; background: var(--hairline) }
figcaption { margin-top: 8px; font-size: .875rem; color: var(--muted) }
.takeaway { padding: 24px; border-radius: 16px;
  background: color-mix(in srgb, var(--accent) 10%, transparent) }
.takeaway h2 { display: flex; align-items: center; gap: 8px; margin-bottom: 12px;
  font: 600 .8125rem/1.3 var(--interface); color: var(--accent) }
.takeaway h2:lang(en) { font-size: .75rem; letter-spacing: .06em; text-transform: uppercase }
.takeaway .ring { width: 14px; height: 14px; border: 4px solid var(--accent) }
.takeaway p { font: 700 1.375rem/1.32 var(--reading) }
.invitation { margin-top: 16px }
.invitation .button { margin-top: 12px }
`;
}

export const UNAVAILABLE_STYLE = `
main { min-height: 70vh; place-content: center; justify-items: center; text-align: center;
  text-wrap: balance }
main .ring { width: 132px; height: 132px; margin-bottom: 12px; border: 34px solid var(--primary-container) }
h1 { font-size: 1.625rem }
main .button { margin-top: 12px }
`;
