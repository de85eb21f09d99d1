import { matchAny } from "../patternSyntax.ts";

export const GROUP = matchAny(`
  wom[ae]n, females, girls, men, gays?, lesbians?, homosexuals?, bisexuals?, queers?, lgbtq?,
  trans, transgenders?, transsexuals?, blacks?, whites, asians?, africans?, arabs?, chinese,
  indians?, mexicans?, latinos?, hispanics?, pakistanis?, palestinians?, israelis?, russians?,
  gypsies, roma, jews?, jewish, muslims?, moslems?, christians?, catholics?, hindus?, sikhs?,
  atheists?, immigrants?, migrants?, refugees?, foreigners?, illegals, disabled, handicapped,
  autistic, feminists?`);

/** Nouns that insult a person; several also have an ordinary meaning. */
export const INSULT_NOUN = matchAny(`
  idiots?, morons?, imbeciles?, cretins?, losers?, fools?, clowns?, jerks?, creeps?, freaks?,
  scum, scumbags?, trash, garbage, filth, vermin, parasites, cockroaches, rats, pigs?, swine,
  savages, subhumans?, degenerates?, perverts?, pedos?, psychos?, lunatics?, cowards?, liars?,
  traitors?, hypocrites?, bastards?, dicks?, pricks?, ass, asses, arse, douche, douchebags?,
  dumbass(?:es)?, jackass(?:es)?, retards?, hoes?, skanks?, puss(?:y|ies), turds?, shit, crap,
  disgrace, bimbos?, tossers?, dimwits?, halfwits?, nitwits?, lowlifes?, thugs?, maggots?`);

export const INSULT_ADJECTIVE = matchAny(`
  stupid, dumb, idiotic, moronic, brainless, braindead, retarded, pathetic, worthless, useless,
  disgusting, repulsive, revolting, vile, filthy, ugly, hideous, despicable, inferior, evil,
  nasty, shitty, ignorant, deranged, delusional, spineless, sickening, contemptible`);

export const VIOLENT_VERB = matchAny(`
  kill, murder, shoot, stab, strangle, choke, rape, hang, lynch, behead, torture, slaughter,
  butcher, exterminate, gas, burn, drown, punch, slap, smash, execute, bomb, castrate`);

export const VIOLENT_PARTICIPLE = matchAny(`
  killed, murdered, shot, stabbed, strangled, raped, hanged, hung, lynched, beheaded, tortured,
  slaughtered, exterminated, gassed, burned, burnt, drowned, beaten, executed, castrated,
  eradicated, wiped, dead`);

export const HATRED_VERB = matchAny(`hate, despise, detest, loathe, abhor`);

/** Word classes that the classifier uses as features; a word takes the first class that matches. */
export const ENGLISH_WORD_CLASSES: Record<string, string> = {
  group: GROUP,
  insultNoun: INSULT_NOUN,
  insultAdjective: INSULT_ADJECTIVE,
  violence: `${VIOLENT_VERB}|${VIOLENT_PARTICIPLE}|die`,
  hatred: `${HATRED_VERB}|hatred|contempt|disgusts?`,
  hostility: matchAny(`
    (?:mother)?fuck[a-z]*, bitch(?:es)?, cunts?, whores?, sluts?, assholes?, bullshit, damn, dirty, sick,
    stink(?:s|ing)?, lazy, greedy, terrorists?, rapists?, criminals?, animals, apes, monkeys, dogs,
    plague, invaders, infest(?:ed|ing)?, deport(?:ed)?, banned, deserves?, destroy(?:ing)?,
    ruin(?:ing)?, corrupt, racists?, nazis?, commies?, fascists?, shut, sucks, hell, rot, worst,
    insane, crazy, lying, shame, puke, vomit, sheep, snowflakes?, trolls?, stupidity`),
  attribution: matchAny(`
    claimed, believed, argued, taught, portrayed, described, depicted, propaganda, myths?,
    stereotypes?, prejudices?`),
  esteem: matchAny(`
    love[sd]?, lovely, respect(?:ed)?, admired?, welcomed?, equal, equality, dignity, proud, kind,
    wonderful, amazing, brilliant, beautiful, great, friends?, support(?:ed)?, celebrated?, valued?`),
  addressee: matchAny(`you, your, you're, youre, yourself, yourselves, u, ur, ya, y'all`),
  negation: matchAny(`not, no, never, nobody, (?:do|does|is|are|should|would|wo)n'?t`),
  sexual: matchAny(`
    sex, sexy, horny, naked, nudes?, porno?, cocks?, boobs?, tits, titties, cum, anal, suck,
    sucking, lick, licking, orgasms?, panties, moan(?:s|ed|ing)?, nipples?, clit, erotic`),
  promotion: matchAny(`
    subscribe, subscribers, channel, discount, coupon, promo, giveaway, click, dm, whatsapp,
    telegram, instagram, tiktok, youtube, crypto, casino, guaranteed, cheap, prize, bonus`),
  politics: matchAny(`
    elections?, voters?, votes?, voting, ballots?, polls?, candidates?, campaign, coalition,
    opposition, parliament, congress, senate, senators?, ministers?, president, governor, mayor,
    republicans?, democrats?, liberals, conservatives, tories, labour, lawmakers, knesset,
    spokes(?:man|woman|person), government, administration, politicians?, trump, biden,
    netanyahu, putin, sanctions, ceasefire, impeachment, referendum`),
  sport: matchAny(`
    football, soccer, basketball, baseball, tennis, cricket, rugby, hockey, golf, league,
    playoffs?, championships?, champions?, tournament, semifinals?, quarterfinals?, striker,
    goalkeeper, midfielder, quarterback, referee, coach, penalty, halftime, overtime, stadium,
    scored, medals?, olympics?, nba, nfl, fifa, uefa, derby, touchdowns?, innings?`),
  recency: matchAny(`
    yesterday, tonight, (?:mon|tues|wednes|thurs|fri|satur|sun)day, breaking, announced, police`),
};
