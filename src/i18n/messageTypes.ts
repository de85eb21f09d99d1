import type { EnglishPlural } from "./defineMessages";
import type { MESSAGES } from "./messages";

type EnglishCatalog = { [Domain in keyof typeof MESSAGES]: (typeof MESSAGES)[Domain]["en"] };

/** The union of `{ key, message }` for every message in `Tree`, with dot-separated keys. */
type MessageEntry<Tree, Prefix extends string = ""> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | EnglishPlural
    ? { key: `${Prefix}${Key}`; message: Tree[Key] }
    : MessageEntry<Tree[Key], `${Prefix}${Key}.`>;
}[keyof Tree & string];

type MessageByKey = { [Entry in MessageEntry<EnglishCatalog> as Entry["key"]]: Entry["message"] };

type PlaceholderName<Message> = Message extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | PlaceholderName<Rest>
  : never;

type ParameterName<Message> = Message extends EnglishPlural
  ? "count" | PlaceholderName<Message["other"]>
  : PlaceholderName<Message>;

export type MessageKey = keyof MessageByKey;

/** The arguments after the key: none, or an object with a value for each placeholder. */
export type MessageArguments<Key extends MessageKey> = [ParameterName<MessageByKey[Key]>] extends [
  never,
]
  ? []
  : [
      parameters: {
        [Name in ParameterName<MessageByKey[Key]>]: Name extends "count" ? number : string | number;
      },
    ];

/** The keys of the messages that take no parameter. */
export type PlainMessageKey = {
  [Key in MessageKey]: MessageArguments<Key> extends [] ? Key : never;
}[MessageKey];
