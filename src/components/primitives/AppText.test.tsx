import { render, screen } from "@testing-library/react-native";

import { I18nProvider } from "@/i18n";

import { AppText } from "./AppText";
import { RichText } from "./RichText";

function renderInLanguage(language, element) {
  render(<I18nProvider language={language}>{element}</I18nProvider>);
}

describe("AppText", () => {
  it("shows a Hebrew sentence that starts with Latin letters right to left in the English UI", () => {
    renderInLanguage("en", <AppText variant="insight">DNA הוא לא גורל, נכון?</AppText>);

    expect(screen.getByText("\u200FDNA הוא לא גורל, נכון?")).toHaveStyle({
      direction: "rtl",
      writingDirection: "rtl",
      textAlign: "left",
      fontFamily: "FrankRuhlLibre_400Regular",
    });
  });

  it("shows an English sentence left to right in the Hebrew UI", () => {
    renderInLanguage("he", <AppText variant="insight">Is sleep really free?</AppText>);

    expect(screen.getByText("Is sleep really free?")).toHaveStyle({
      direction: "ltr",
      writingDirection: "ltr",
      textAlign: "left",
      fontFamily: "Literata_400Regular",
    });
  });

  it("aligns interface text of the other direction with the layout's start", () => {
    renderInLanguage("he", <AppText>Maya Levin</AppText>);

    expect(screen.getByText("Maya Levin")).toHaveStyle({ direction: "ltr", textAlign: "right" });
  });

  it("prefers the given language to the majority script", () => {
    renderInLanguage("en", <AppText language="he">Homo sapiens ואנחנו</AppText>);

    expect(screen.getByText(/Homo sapiens/)).toHaveStyle({ writingDirection: "rtl" });
  });
});

describe("RichText", () => {
  it("keeps the UI's direction when the sentence starts with a name of the other direction", () => {
    const segments = [
      { text: "\u2067דנה\u2069", isBold: true },
      { text: " replied", isBold: false },
    ];
    renderInLanguage("en", <RichText segments={segments} />);

    expect(screen.getByText("\u200E\u2067דנה\u2069 replied")).toHaveStyle({
      writingDirection: "ltr",
    });
  });
});
