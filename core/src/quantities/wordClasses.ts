import type { Token } from './tokens';
import { wordSet } from './words';

export type WordClass = (token: Token) => boolean;

export const among = (written: string): WordClass => {
  const words = wordSet(written);
  return token => words.has(token.text);
};

export const isGrammarWord = among(`
a an the this that these those each every all any some both either no not nor none other i im
ive id ill me my we weve well us our you your he+ him his she+ her they theyre theyll
theyd theyve them em their it+ itll thats thatll there+ here who which what is are was
were be been being am has have had do does did doing done will would can could should may might
must gonna gotta get+ got go goes going went need~ want~ dont doesnt didnt wont cant cannot isnt
arent wasnt and or but so then plus because cause cuz cos since if when while once until till
til unless as than though also too just only even still now already again yet very really maybe
probably of to for from in on at by with w without into onto over under up down out off about
around through thru across along between behind above below beside near past before after per
via where like um uh er ok okay yeah oh actually sorry wait said says told tops max total x
approximately approx roughly apiece ea instead rather today+ tomorrow+ tonight yesterday never
always applies takes includes covers means looks seems sounds comes makes gives`);

export const PLACES = `
kitchen bath bathroom bedroom bed master hall hallway garage basement attic loft den office
living dining lounge laundry utility closet pantry foyer entry lobby porch crawl crawlspace
front back rear yard garden ceiling wall+ floor room unit apt building ensuite guest upstairs
downstairs stock place case main family mudroom shop shed inside outside north south east west`;

export const isPlace = among(PLACES);

export const isWorkVerb = among(`
replace install add move remove swap put run fix cut pull paint patch set hang change open clean
match make keep take bring dig pour build frame repair rent use tear redo seal cover check finish`);

const followsACan = among('light~ trims housing+ fixture+');
const isOddPlural = among('feet men people');

export const isContentWord: WordClass = token =>
  token.text === 'can'
    ? followsACan(token.next)
    : token.word && !isGrammarWord(token);

export const isPlural: WordClass = token =>
  /^(?!(gas|abs|yes|.+stairs)$).+[^sui]s$/.test(token.text)
    ? !isGrammarWord(token)
    : isOddPlural(token);

export const endsSentence: WordClass = token => '.;!?\n'.includes(token.text);

export const endsClause: WordClass = token =>
  '.;!?\n,:()—-'.includes(token.text);

/** The classes that a phrase may name. */
export const WORD_CLASSES: Record<string, WordClass> = {
  '*': token => token.word || token.digits,
  DIGITS: token => token.digits,
  NUM: token => token.numeric,
  QTY: token => token.taken,
  WORD: isContentWord,
  PLURAL: isPlural,
  PLACE: isPlace,
  VERB: isWorkVerb,
  HEDGE: among(
    'about around roughly like maybe probably approximately approx say',
  ),
  THE: among('the this that these those'),
  STOP: endsSentence,
  PAUSE: endsClause,
};
