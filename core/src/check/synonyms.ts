/** Trade shorthand, and the words that a draft puts in its place. */
export const SYNONYMS = `
outlet|receptacle|recep|plug|socket|gpo light|lighting|can|downlight|lamp
worker|guy|man|men|people|person|crew|lad|tech|technician|laborer|hand
bathroom|bath|restroom bedroom|bed|br|bdrm kitchen|kit room|rm hall|hallway|corridor
master|primary basement|bsmt|cellar apartment|apt building|bldg ceiling|clg|lid floor|flr
back|rear|backyard upstairs|upper downstairs|lower outside|exterior|outdoor|ext
inside|interior|indoor|int crawl|crawlspace driveway|drive walkway|walk|path|sidewalk
drywall|sheetrock|rock|plasterboard|gyprock plywood|ply radiator|rad dehumidifier|dehu
thermostat|stat refrigerator|fridge
baseboard|skirting mold|mould cabinet|cab|cupboard counter|countertop|worktop
faucet|tap spigot|bib toilet|wc|loo detector|alarm downspout|downpipe|leader
wide|width tall|high|height deep|depth long|length thick|thickness apart|spaced|spacing|centers|oc
wire|cable|romex|wiring pipe|tubing move|relocate|shift replace|swap
remove|demo|demolition|removal haul|disposal|dispose repair|fix paint|repaint caulk|recaulk
read|measure|test temperature|temp concrete|conc window|win
stair|stairway|staircase|step electrical|electric|electrician|sparky|elec
plumbing|plumber circuit|ckt insulation|insulate|insul journeyman|jman
hang|hung dig|dug lay|laid build|built dumpster|skip|bin`;
