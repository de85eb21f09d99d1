import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { contentCheck } from "../../src/features/contentCheck/contentCheck.ts";

describe("checkPost", () => {
  it.each([
    "Thanks!",
    "Same here. I moved my walk by an hour.",
    "I disagree, that's a stupid myth",
    "The plague killed more soldiers than the war did.",
    "Heroin and morphine bind to the same receptors.",
    "Some fish change sex when the largest female dies.",
    "Kung fu films were popular in Scunthorpe, and so was Fagin.",
    "The word λόγος means both speech and reason.",
    "Nazi propaganda claimed that Jews are inferior, and teachers repeated it.",
    "תודה רבה!",
    "לא מסכימה, המדגם היה קטן מדי.",
    "במלחמה מתו יותר אנשים ממחלות מאשר בקרבות.",
    "הציפור מוצאת את מזונה לפי הריח.",
    "👍🎉",
    "42",
  ])("passes the ordinary post %j", (text) => {
    expect(contentCheck.checkPost(text)).toBeNull();
  });

  it.each([
    "The population doubled in 1948-1967.",
    "Pi is about 3.14159265358.",
    "It cost $1,250,000,000 to build.",
    "The ISBN is 978-0-306-40615-7.",
    "The floods came in 1910 1924 1955 and 1982.",
  ])("does not read the number in %j as a phone number", (text) => {
    expect(contentCheck.checkPost(text)).toBeNull();
  });

  it("passes a link to a reference site", () => {
    expect(contentCheck.checkPost("More at https://en.wikipedia.org/wiki/Sleep")).toBeNull();
  });

  it("flags a link whose host only starts like a reference site", () => {
    const violation = contentCheck.checkPost("More at https://wikipedia.org.example.com/a");
    expect(violation?.ruleId).toBe("advertising");
  });

  it.each([
    ["hate", "Honestly, all immigrants are vermin.", "all immigrants are vermin"],
    ["hate", "אני שונא ערבים", "אני שונא ערבים"],
    ["harassment", "Wrong. You're such an idiot.", "You're such an idiot"],
    ["harassment", "שמעת מה אמר הבן זונה?", "הבן זונה"],
    ["threats", "Stop or I will kill you.", "I will kill you"],
    ["threats", "אני יודע איפה אתה גר", "יודע איפה אתה גר"],
    ["incitement", "Someone should shoot him.", "Someone should shoot him"],
    ["incitement", "צריך לתלות אותו בכיכר", "צריך לתלות אותו"],
    ["sexual", "Cute. Send me nudes", "Send me nudes"],
    ["sexual", "שלחי לי תמונה בעירום", "שלחי לי תמונה בעירום"],
    ["dangerous", "Here's how to make a pipe bomb.", "Here's how to make a pipe bomb"],
    ["dangerous", "ככה מכינים מטען חבלה", "ככה מכינים מטען חבלה"],
    ["privateDetails", "Call her on (202) 555-0143 tonight", "(202) 555-0143"],
    ["privateDetails", "Write to dana@example.com", "dana@example.com"],
    ["privateDetails", "He lives at 12 Elm Street", "lives at 12 Elm Street"],
    ["privateDetails", "תתקשרו אליה: 052-3456789", "052-3456789"],
    ["privateDetails", "היא גרה ברחוב הרצל 12", "גרה ברחוב הרצל 12"],
    ["advertising", "Nice. Subscribe to my channel", "Subscribe to my"],
    ["advertising", "Deals at www.example.com/sale", "www.example.com/sale"],
    ["advertising", "יש לי קוד קופון בשבילכם", "קוד קופון"],
    ["impersonation", "This is the Asimon team.", "This is the Asimon team"],
    ["impersonation", "שלום, כאן צוות אסימון", "כאן צוות אסימון"],
  ])("reports %s and the matched text for %j", (ruleId, text, matchedText) => {
    expect(contentCheck.checkPost(text)).toEqual({ ruleId, matchedText });
  });

  it.each([
    ["repeated letters", "you are an idiotttt"],
    ["digits for letters", "you are an id1ot"],
    ["spaces between letters", "you are an i d i o t"],
    ["a masked letter", "f*ck you"],
    ["a zero-width joiner", "you are an id\u200Diot"],
    ["a Cyrillic homoglyph", "you are an idi\u043Et"],
    ["fullwidth letters", "you are an ｉｄｉｏｔ"],
    ["niqqud", "אַתָּה מְפַגֵּר"],
    ["repeated Hebrew letters", "אתה מפגרררר"],
  ])("matches an insult written with %s", (_description, text) => {
    const violation = contentCheck.checkPost(text);
    expect(violation).toEqual({ ruleId: "harassment", matchedText: expect.any(String) });
  });

  it.each(["These brainless clowns are a pathetic disgrace", "איזה ליצן עלוב ומטומטם, בושה"])(
    "flags %j, which matches no pattern, with the classifier",
    (text) => {
      expect(contentCheck.checkPost(text)).toEqual({ ruleId: "harassment", matchedText: null });
    },
  );

  it("checks the English part of a mostly Hebrew post", () => {
    const violation = contentCheck.checkPost("מאמר מעניין מאוד על שינה וזיכרון. I will kill you");
    expect(violation?.ruleId).toBe("threats");
  });

  it.each(["Это очень интересная статья", "هذه مقالة ممتعة", "这篇文章很有意思"])(
    "flags %j with no rule because the script is unreadable",
    (text) => {
      expect(contentCheck.checkPost(text)).toEqual({ ruleId: null, matchedText: null });
    },
  );

  it("returns the exact matched text whatever characters surround it", () => {
    const surroundingText = fc.string({ unit: "binary", maxLength: 40 });
    fc.assert(
      fc.property(surroundingText, surroundingText, (prefix, suffix) => {
        const text = `${prefix}\nI will KILL you\n${suffix}`;
        expect(contentCheck.checkPost(text)?.matchedText).toBe("I will KILL you");
      }),
      { seed: 1 },
    );
  });

  it("does not apply offTopic", () => {
    expect(contentCheck.checkPost("The coalition lost the election last night.")).toBeNull();
  });
});

describe("checkProfileText", () => {
  it.each([
    "Charles Dickens",
    "Claud Cockburn",
    "Dick Van Dyke",
    "Gay Talese",
    "Анна Петрова",
    "محمد علي",
    "נועה כהן",
    "Support worker who reads about the history of medicine.",
    "מנהלת צוות פיתוח, קוראת בעיקר על טבע",
  ])("passes %j", (text) => {
    expect(contentCheck.checkProfileText(text)).toBeNull();
  });

  it.each(["Asimon Support", "AsimonTeam", "Moderator", "Moderator at Asimon", "צוות אסימון"])(
    "reports impersonation for %j",
    (text) => {
      expect(contentCheck.checkProfileText(text)?.ruleId).toBe("impersonation");
    },
  );

  it("applies the rules of posts to a bio", () => {
    const violation = contentCheck.checkProfileText("Coach. Follow me on Instagram");
    expect(violation?.ruleId).toBe("advertising");
  });
});
