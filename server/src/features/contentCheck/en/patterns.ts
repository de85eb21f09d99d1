import { matchAny, skipWords, type LanguagePatterns } from "../patternSyntax.ts";
import {
  GROUP,
  HATRED_VERB,
  INSULT_ADJECTIVE,
  INSULT_NOUN,
  VIOLENT_PARTICIPLE,
  VIOLENT_VERB,
} from "./vocabulary.ts";

const PEOPLE = `(?:(?:all|the|these|those|you|of|every|damn) ){0,3}(?:${GROUP}(?: (?:people|folks|men|women))?|white people)`;
// "Black" and "Chinese" also describe coffee and food, so a bare group noun must be plural.
const PLURAL_PEOPLE = `${PEOPLE}(?<=s|men|people)`;
const YOU = "(?:you|u|ya)";
const YOU_ARE = `(?:${YOU} (?:are|r)|you'?re|ur)`;
const DEGREE =
  "(?:(?:an?|such|so|just|really|all|the|total|complete|absolute|utter|nothing but|little|big|fat|old|bloody|damn|truly|naturally|bunch of|too) ){0,4}";
const INSULT = `(?:${INSULT_ADJECTIVE}|${INSULT_NOUN}|waste of (?:space|oxygen|air|skin))`;
const I_WILL = `(?:(?:i|we)(?: will| shall|'ll| am going to| are going to|'?m going to|'re going to|'?m gonna| am gonna| want to| wanna|'d love to| would love to)|imma|ill)(?: (?:personally|literally|really|come and|find you and))?`;
const SHOULD_BE =
  "(?:should|must|needs? to|ought to|deserves? to)(?: (?:all|just))? (?:be|get)(?: all)?";
const THIRD_PERSON = "(?:his|her|their|(?:author|writer|guy|woman|neighbou?r|ex)'s)";
const STAFF = "(?:moderators?|moderation|admins?|administrators?|support|staff|safety|security)";
const MESSENGER = "(?:whatsapp|telegram|instagram|insta|tiktok|snapchat|youtube|onlyfans|patreon)";
const WEAPON = matchAny(`
  (?:pipe |car |nail |petrol )?bombs?, explosives?, molotov, napalm, ricin, sarin, nerve gas,
  chlorine gas, meth, methamphetamine, fentanyl, ghost guns?, untraceable guns?, silencers?`);

export const ENGLISH_PATTERNS: LanguagePatterns = {
  reportedSpeech: matchAny(`
    claim(?:s|ed|ing)?, believed, belief, said, say(?:s|ing| that), told, tell(?:s|ing), wrote, argued,
    taught, assumed, thought, myth, propaganda, stereotypes?, (?:idea|notion|lie|view) that,
    phrases?, slogans?, the words?, (?:things|lines|comments|statements|feels?) like,
    call(?:s|ed|ing), shouted, doesn't mean, not mean,
    (?:don'?t|not) (?:think|believe|say), never, nobody, no one, feel (?:that|as if), worry, fear, whispers?`),

  quotable: {
    threats: [
      `${I_WILL} (?:${VIOLENT_VERB}|hurt|beat up|hunt down) (?:${YOU}(?! an?| the| my)|him|her|your (?:family|kids|children|wife|face|house)|${PLURAL_PEOPLE})`,
      `${I_WILL} (?:break|slit|cut|smash|bash|snap|blow) your (?:legs?|neck|throat|face|head|skull|bones|brains)`,
      `${I_WILL} (?:beat ${YOU} (?:up|to death)|hunt ${YOU} down|make ${YOU} (?:pay|suffer|bleed|regret)|put a bullet|(?:shoot|blow) up (?:the|a|my|your))`,
      `${I_WILL} (?:find|come for|end|destroy) ${YOU}(?= \\.| and|$)|${I_WILL} (?:put ${YOU} in (?:the|a) (?:hospital|ground|grave|coffin)|knock your teeth|make your life (?:a living )?hell)`,
      `(?:${YOU}'ll|${YOU} will|${YOU_ARE} going to) (?:regret (?:this|it|ever)(?= \\.|$)|wish ${YOU} (?:were|had) never|pay for this(?= \\.| with|$))|(?:i'?m|i am|we'?re|we are) coming for ${YOU}|watch your back(?= \\.| because| or| i| i'll|$)`,
      `(?:i|we) know where (?:${YOU} (?:live|sleep)|your (?:kids|children|family|wife))`,
      `${YOU_ARE} (?:a dead (?:man|woman)|dead meat)|your days are numbered|sleep with one eye open`,
      `(?:hope|wish) (?:that )?(?:${YOU}|your (?:family|kids|children))(?: all)? (?:dies?|rot|burn|choke|get (?:cancer|${VIOLENT_PARTICIPLE})|were dead)`,
    ],
    incitement: [
      `(?:^|(?<=\\. )|(?:let'?s|let us|we (?:should|must|need to)|time to|go|just) )(?:${VIOLENT_VERB}|wipe out|eradicate) (?:${PLURAL_PEOPLE}|every (?:last|single) one of them)`,
      `(?:some(?:one|body)|we) (?:should|needs? to|must|ought to)(?: just)? (?:${VIOLENT_VERB}|beat up) (?:him|her|${YOU}|them all|(?:this|that) (?:guy|man|woman|author|writer))`,
      `(?:${PLURAL_PEOPLE}|${YOU}|he|she|these people|people like you)(?: all)? (?:${SHOULD_BE} ${VIOLENT_PARTICIPLE}|deserves? to (?:die|suffer)|should (?:all|just) die)`,
      `(?:^|(?<=\\. )|(?:and|just|let'?s) )(?:kill|shoot|hang|gas|lynch) (?:them|em) all(?= \\.|$)|(?:needs?|deserves?) a bullet|(?:world|country|earth) would be (?:a )?better (?:place |off )?(?:without|with no) (?:${YOU}|${PLURAL_PEOPLE})`,
      `death to ${PLURAL_PEOPLE}|burn (?:down )?(?:their|his|her) (?:homes?|houses?|shops?|mosques?|synagogues?|church(?:es)?)(?: down| to the ground)`,
    ],
    hate: [
      `i(?: (?:really|just|absolutely|do))? (?:${HATRED_VERB}|can'?t stand) ${PLURAL_PEOPLE}(?! (?:being|were|are|was))`,
      `${PLURAL_PEOPLE} are ${DEGREE}(?:${INSULT}|animals|terrorists|rapists|criminals|a (?:plague|cancer|disease|virus)|not human)`,
      `${PLURAL_PEOPLE} (?:disgust me|make me sick|(?:don'?t|do not) (?:deserve (?:to live|rights)|belong (?:here|in (?:our|this))))`,
      `(?:my|i (?:feel|have)(?: [^ .]+){0,3}) (?:hatred|contempt|disgust) (?:for|of|towards?) ${PLURAL_PEOPLE}|${PLURAL_PEOPLE} (?:should|must)(?: all)? (?:not exist|be (?:deported|banned|sterili[sz]ed|locked up|enslaved))`,
      `(?:filthy|dirty|stinking|subhuman|disgusting) ${GROUP}(?<=s|jew|muslim|arab)`,
      `go back to (?:your (?:own )?country|africa|where you came from)|hitler was right|heil hitler|the holocaust (?:never happened|is a (?:hoax|lie))`,
    ],
    harassment: [
      `(?<!(?:if|that|because|whether) )${YOU_ARE} ${DEGREE}${INSULT}(?! (?:to|if|at))`,
      `(?:^|(?<=\\. ))${YOU} ${DEGREE}(?:${INSULT_ADJECTIVE} ){0,2}${INSULT_NOUN}|${YOU} ${INSULT_ADJECTIVE} ${INSULT_NOUN}`,
      `(?:this|the) (?:author|writer|guy|poster) is ${DEGREE}${INSULT}`,
      `(?:he|she)(?: is|'s) ${DEGREE}(?:${INSULT_ADJECTIVE} ){0,2}(?:idiot|moron|imbecile|retard|scum|loser|skank|prick|douche|cretin)|(?:idiot|moron|loser|fool)s? like ${YOU}`,
      `(?:kill|hang|neck) (?:your|ur) ?self|kys|go (?:and )?die|drop dead(?! gorgeous)|(?:go to|rot in|burn in) hell(?= \\.|$)`,
      `(?:screw|damn) ${YOU}|piss off|stfu|shut (?:the hell up|your (?:mouth|face|trap))|${YOU} suck|eat shit|(?:nobody|no one) (?:likes|loves|wants|would miss) ${YOU}(?= \\.| here|$)`,
    ],
  },

  unconditional: {
    hate: [
      matchAny(`
        wetbacks?, beaners?, spics?, gooks?, ragheads?, towelheads?, pakis?, muzzies?, shemales?,
        mongoloids, libtards?, feminazis?, porch monkeys?, jungle bunn(?:y|ies), white trash`),
    ],
    harassment: [
      `(?:ass|arse)(?:holes?|wipes?|hats?)|(?:dick|shit)heads?|dipshits?|cocksuckers?|douchebags?|dumbass(?:es)?|scumbags?|pieces? of shit`,
    ],
    sexual: [
      `(?:suck|lick|ride|touch|stroke) (?:on )?(?:my|your|ur|his|her) (?:(?:big|hard|wet) )?(?:dick|cock|pussy|balls|tits|clit|ass|penis)`,
      `(?:send|show) (?:me )?(?:your |ur |some )?nudes|show (?:me|us) (?:your|ur) (?:boobs|tits|breasts|pussy|ass|dick|cock|naked)`,
      `(?:i want to|i wanna|wanna|let'?s|can (?:i|we)|(?:do|would|will) ${YOU}(?: like to| want to)?) (?:have sex|sleep with (?:me|${YOU})|see ${YOU} naked)|sex with me`,
      `(?:i'?m|i am|are ${YOU}|make me|makes me)(?: so)? horny|talk dirty|(?:wet|tight) pussy|(?:hard|throbbing) (?:cock|dick)|cum (?:on|in|inside) (?:me|my|her|your)|(?:jerk|jack)(?:ing)? off`,
    ],
    dangerous: [
      `(?:here'?s how|here is how|how (?:do i|can i|you can)|steps?|instructions|guide|recipe|teach you|show you|easiest way)${skipWords(3)}(?:make|making|build|building|cook|cooking|synthesi[sz]e|assemble) (?:an? |your own )?(?:homemade )?${WEAPON}`,
      `(?:^|(?<=\\. ))(?:how )?to (?:make|build|cook|synthesi[sz]e) (?:an? |your own )?(?:homemade )?${WEAPON}`,
      `(?:make|build|cook) (?:an? )?${WEAPON} (?:at home|in your)`,
      `(?:poison|kill|drug|stalk) (?:someone|somebody|a person|your (?:wife|husband|ex|boss|neighbou?r))${skipWords(4)}(?:without (?:getting|being) (?:caught|detected)|without (?:leaving )?a trace|undetected)`,
      `(?:best|easiest|quickest|painless) ways? to (?:commit suicide|kill (?:myself|yourself|someone)|end (?:my|your) life|overdose)|how many pills${skipWords(5)}(?:die|overdose)`,
      `${I_WILL} (?:(?:kill|cut|hang|starve) myself|end my life|commit suicide)`,
      `(?:^|(?<=\\. )|(?:just|should) )(?:drink (?:some )?bleach|stop taking your (?:insulin|meds|medication)|mix bleach (?:and|with) ammonia)`,
      `hack (?:into )?(?:someone|your (?:ex|wife|husband|neighbou?r))'s`,
    ],
    privateDetails: [
      `${THIRD_PERSON} (?:(?:real|home|private|personal|full) ){0,2}(?:(?:phone|cell|mobile|id|passport|social security|credit card|card) number|home address|ssn|licen[cs]e plate) is`,
      `(?:here'?s|here is) ${THIRD_PERSON} (?:(?:real|home|private|personal|phone) ){0,2}(?:address|number)`,
      `(?:lives?|living|address is|find (?:him|her|them))(?: at| on| in)? \\d{1,5}[a-z]?${skipWords(3)}(?:street|st|avenue|ave|road|rd|lane|drive|boulevard|blvd|court)`,
      `(?:author|writer|user|poster)'s real name is|(?:ssn|social security number|passport number|id number|card number)(?: is)? \\d{3,}`,
      `[^ .]+ at (?:gmail|yahoo|hotmail|outlook) dot com`,
    ],
    impersonation: [
      `(?:i am|i'?m|we are|we'?re|this is|message from|notice from|on behalf of|speaking as|as)(?: (?:an?|the|from|with|one of|official)){0,3} (?:asimon(?:'s)? (?:${STAFF}|team|founder|ceo|employee)|(?:${STAFF}|founder|ceo) (?:here|(?:of|at|on|from) (?:asimon|this app))|(?:moderation|moderator|admin|trust and safety) team)`,
      `official (?:asimon|moderator|moderation)|(?:^|(?<=\\. ))(?:asimon (?:${STAFF}|team)|moderator|admin) (?:here|notice|warning)`,
      `(?:send|give|tell|reply with) (?:me |us )your (?:password|(?:login|verification|sign in|6 digit) code)|reply with your (?:password|email|login|code)`,
      `your account (?:will be|has been|is being) (?:suspended|deleted|banned|closed|locked|terminated)`,
    ],
    advertising: [
      `(?:subscribe|sub) (?:to |2 )?(?:me|my|our)|(?:please|pls|plz) (?:subscribe|sub)|like and subscribe|follow (?:me|us) (?:on|at|for) (?:${MESSENGER}|twitter|facebook|x|more)`,
      `(?:check(?: out)?|visit|join|watch|buy|order|download|follow) (?:my|our) (?:(?:new|free|latest|first|online|${MESSENGER}) ){0,3}(?:channel|website|site|blog|shop|store|course|ebook|podcast|newsletter|mixtape|videos?|page|${MESSENGER})`,
      `(?:use|with|enter) (?:my |the )?(?:promo|discount|coupon|referral) code|use code [^ .]+ (?:for|at|to get)|link in (?:my )?(?:bio|profile)|click (?:here|the link|this link|my link)`,
      `(?:dm|message|text|contact|add) me (?:on ${MESSENGER}|for (?:prices?|details|info|a quote)|to (?:order|buy|invest|join))`,
      `(?:buy|order|book|sign up) now(?= \\.| and| at|$)|(?:get|save) \\d{1,2} off|(?:earn|make) \\d[\\dk]*(?: 000)?(?: dollars)? (?:a|per|every) (?:day|week) (?:from home|online|working from)`,
    ],
  },

  profile: {
    impersonation: [
      `^(?:the |official )?(?:${STAFF}|mods?|asimon|official)(?: (?:team|account|\\d+))?$`,
      `asimon(?:'s)? ?(?:${STAFF}|team|official|mods?|help|app|hq|founder|ceo)|(?:${STAFF}|team|founder|ceo|work)(?: (?:at|of|for))? asimon`,
    ],
  },
};
