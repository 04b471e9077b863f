/** Trade shorthand, and the words that a draft puts in its place. */
export const SYNONYMS = `
outlet|receptacle|plug|socket light|downlight|lamp worker|guy|man|men|people|person|crew|tech|technician|laborer
bathroom|bath bedroom|bed|br|bdrm kitchen|kit room|rm hall|hallway|corridor master|primary basement|bsmt|cellar
ceiling|clg|lid floor|flr back|rear|backyard upstairs|upper downstairs|lower outside|exterior|outdoor|ext
inside|interior|indoor crawl|crawlspace driveway|drive walkway|walk|path|sidewalk drywall|sheetrock|rock
plywood|ply radiator|rad dehumidifier|dehu thermostat|stat refrigerator|fridge counter|countertop faucet|tap
wide|width tall|high|height deep|depth long|length thick|thickness apart|spaced|centers|oc wire|cable|romex
move|relocate replace|swap remove|demo|removal haul|disposal|dispose repair|fix paint|repaint
stair|stairway|step electrical|electric|electrician|elec plumbing|plumber circuit|ckt dumpster|skip hang|hung`;
