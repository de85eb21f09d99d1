/** The pages' fonts by family, as module specifiers. `/fonts/{family}` serves them. */
export const FONT_FILES = {
  literata: "@fontsource-variable/literata/files/literata-latin-wght-normal.woff2",
  inter: "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2",
  "frank-ruhl-libre":
    "@fontsource-variable/frank-ruhl-libre/files/frank-ruhl-libre-hebrew-wght-normal.woff2",
  heebo: "@fontsource-variable/heebo/files/heebo-hebrew-wght-normal.woff2",
};

/** The app's color and type tokens, and the rules that every page shares. */
export const PAGE_STYLE = `
@font-face { font-family: Literata; src: url(/fonts/literata); font-weight: 400 700; font-display: swap }
@font-face { font-family: Inter; src: url(/fonts/inter); font-weight: 400 700; font-display: swap }
@font-face { font-family: Frank; src: url(/fonts/frank-ruhl-libre); font-weight: 400 700; font-display: swap;
  unicode-range: U+0590-05FF; size-adjust: 110% }
@font-face { font-family: Heebo; src: url(/fonts/heebo); font-weight: 400 700; font-display: swap;
  unicode-range: U+0590-05FF }
:root { color-scheme: light dark;
  --reading: Literata, Frank, Georgia, serif; --interface: Inter, Heebo, system-ui, sans-serif;
  --background: #FAF9F6; --surface: #FFFFFF; --text: #1C1F21; --muted: #5F666B; --hairline: #E3E0D9;
  --primary: #02756F; --on-primary: #FFFFFF; --primary-container: #DFF0EE }
@media (prefers-color-scheme: dark) { :root {
  --background: #151718; --surface: #1F2224; --text: #F2F1EE; --muted: #A5ABAF; --hairline: #323638;
  --primary: #5FCFC6; --on-primary: #06302D; --primary-container: #173836 } }
* { box-sizing: border-box; margin: 0 }
body { max-width: 640px; margin: auto; padding: 0 20px 48px; background: var(--background);
  color: var(--text); font: 1rem/1.5 var(--interface); overflow-wrap: anywhere }
main { display: grid; gap: 16px }
h1 { font: 700 clamp(1.875rem, 6vw, 2.5rem)/1.22 var(--reading) }
h2 { font: 700 1.375rem/1.32 var(--reading) }
a { color: var(--primary) }
.muted { color: var(--muted) }
.masthead { display: flex; align-items: center; justify-content: space-between; gap: 12px;
  min-height: 76px; margin-bottom: 8px }
.wordmark { display: flex; align-items: center; gap: 8px; font: 700 1.25rem var(--reading) }
.ring { flex: none; width: 20px; height: 20px; border: 6px solid var(--primary); border-radius: 50% }
.card { display: grid; gap: 8px; padding: 20px; border: 1px solid var(--hairline);
  border-radius: 16px; background: var(--surface) }
.button { display: flex; align-items: center; justify-content: center; min-height: 56px;
  padding: 0 24px; border-radius: 28px; background: var(--primary); color: var(--on-primary);
  font-weight: 600; text-decoration: none }
.button.compact { min-height: 44px; padding: 0 16px; background: var(--primary-container);
  color: var(--primary); font-size: .875rem }
.button:active { opacity: .8 }
`;
