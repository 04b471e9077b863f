import type { Tokens } from './tokens';
import { wordSet } from './wordSet';

const GRAMMAR_WORDS = wordSet(`
  a an the this that these those each every all any some both either no not nor none other i im
  ive id ill me my we weve well us our you your he hes him his she shes her they theyre theyll
  theyd theyve them em their it its itll thats thatll there theres here who which what is are was
  were be been being am has have had do does did doing done will would can could should may might
  must gonna gotta get+ got go goes going went need~ want~ dont doesnt didnt wont cant cannot isnt
  arent wasnt and or but so then plus because cause cuz cos since if when while once until till
  til unless as than though also too just only even still now already again yet very really maybe
  probably of to for from in on at by with w without into onto over under up down out off about
  around through thru across along between behind above below beside near past before after per
  via where like um uh er ok okay yeah oh actually sorry wait said says told tops max total x
  approximately approx roughly apiece ea instead rather today tomorrow tonight yesterday never
  always applies takes includes covers means looks seems sounds comes makes gives`);

export const PLACES = wordSet(`
  kitchen bath bathroom bedroom bed master hall hallway garage basement attic loft den office
  living dining lounge laundry utility closet pantry foyer entry lobby porch crawl crawlspace
  front back rear yard garden ceiling wall+ floor room unit apt building ensuite guest upstairs
  downstairs stock place case main family mudroom shop shed north south east west`);

export const WORK_VERBS = wordSet(`
  replace install add move remove swap put run fix cut pull paint patch set hang change open clean
  match make keep take bring dig pour build frame repair rent use tear redo seal cover check finish`);

const SINGULAR_ENDINGS =
  /(?:ss|us|is)$|^(?:gas|its|has|was|abs|yes|\w+stairs)$/;
const AFTER_A_CAN = wordSet('light+ lighting trims housing+ fixture+');
const IRREGULAR_PLURALS = wordSet('feet men people');

export const isGrammarWord = (word: string): boolean => GRAMMAR_WORDS.has(word);

export const isPlace = (word: string): boolean => PLACES.has(word);

export function isContentWord(tokens: Tokens, at: number): boolean {
  const token = tokens[at];
  if (token?.text === 'can') return AFTER_A_CAN.has(tokens[at + 1]?.text ?? '');
  return token?.kind === 'word' && !GRAMMAR_WORDS.has(token.text);
}

export const isPlural = (word: string): boolean =>
  word.endsWith('s')
    ? word.length > 2 &&
      !SINGULAR_ENDINGS.test(word) &&
      !GRAMMAR_WORDS.has(word)
    : IRREGULAR_PLURALS.has(word);

export const endsSentence = (text: string): boolean =>
  text.length <= 1 && '.;!?\n'.includes(text);

export const endsClause = (text: string): boolean =>
  text.length <= 1 && '.;!?\n,:()—-'.includes(text);
