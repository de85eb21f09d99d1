import licences from "./generated/licences.json";
import { UNICODE_LICENCE } from "./unicodeLicence";

export interface Credit {
  name: string;
  licence: string;
  /** The licence's text, or the authors and source of a data set. */
  notice: string;
}

const ICON_FONT: Credit = {
  name: "Material Design Icons",
  licence: "Apache-2.0",
  notice: "Pictogrammers. pictogrammers.com",
};

// The source of the Hebrew language names in features/composer/languages.
const LANGUAGE_NAMES: Credit = {
  name: "Unicode CLDR",
  licence: "Unicode-3.0",
  notice: UNICODE_LICENCE,
};

// The public sources that the content check credits in server/weights/README.md.
const DATA_SETS: Credit[] = [
  {
    name: "Dynamically Generated Hate Speech",
    licence: "CC BY 4.0",
    notice: "Vidgen et al. 2021\ngithub.com/bvidgen/Dynamically-Generated-Hate-Speech-Dataset",
  },
  {
    name: "Hate Speech and Offensive Language",
    licence: "MIT",
    notice: "Davidson et al. 2017\ngithub.com/t-davidson/hate-speech-and-offensive-language",
  },
  { name: "HateXplain", licence: "MIT", notice: "Hate-Alert\ngithub.com/hate-alert/HateXplain" },
  { name: "EDOS", licence: "CC0", notice: "SemEval-2023 Task 10\ngithub.com/rewire-online/edos" },
  {
    name: "ConvAbuse",
    licence: "CC BY 4.0",
    notice: "Cercas Curry et al. 2021\ngithub.com/amandacurry/convabuse",
  },
  {
    name: "HateCheck",
    licence: "CC BY 4.0",
    notice: "Röttger et al. 2021\ngithub.com/paul-rottger/hatecheck-data",
  },
  { name: "Surge AI Toxicity", licence: "MIT", notice: "Surge AI\ngithub.com/surge-ai/toxicity" },
  {
    name: "Moderation API Release",
    licence: "MIT",
    notice: "OpenAI\ngithub.com/openai/moderation-api-release",
  },
  {
    name: "SMS Spam Collection",
    licence: "CC BY 4.0",
    notice: "Almeida and Hidalgo 2011\nUCI Machine Learning Repository",
  },
  {
    name: "YouTube Spam Collection",
    licence: "CC BY 4.0",
    notice: "Alberto and Lochter 2015\nUCI Machine Learning Repository",
  },
  {
    name: "OLaH",
    licence: "MIT",
    notice:
      "Litvak, Liebeskind et al.\ngithub.com/NataliaVanetik/HebrewOffensiveLanguageDatasetForTheDetoxificationProject",
  },
  {
    name: "Hebrew Offensive Language by Taxonomy",
    licence: "CC0",
    notice: "Natalia Vanetik\ngithub.com/NataliaVanetik/HebrewOffensiveLanguageByTaxonomy",
  },
  {
    name: "Hebrew Sentiment",
    licence: "MIT",
    notice: "OMILab\ngithub.com/omilab/Neural-Sentiment-Analyzer-for-Modern-Hebrew",
  },
  {
    name: "SIB-200",
    licence: "Apache-2.0, CC BY-SA",
    notice: "The SIB-200 annotators\ngithub.com/dadelani/sib-200",
  },
  {
    name: "SQuAD",
    licence: "CC BY-SA",
    notice: "Wikipedia's contributors\ngithub.com/rajpurkar/SQuAD-explorer",
  },
  {
    name: "HeQ",
    licence: "CC BY-SA",
    notice: "Wikipedia's contributors\ngithub.com/NNLP-IL/Hebrew-Question-Answering-Dataset",
  },
];

export const CREDITS = {
  fonts: [...licences.fonts, ICON_FONT],
  languageNames: [LANGUAGE_NAMES],
  dataSets: DATA_SETS,
  libraries: licences.libraries,
} satisfies Record<string, Credit[]>;
