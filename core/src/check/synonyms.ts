/** Trade shorthand, and the words that a draft puts in its place. */
export const SYNONYMS = `
outlet|receptacle|recep|recept|plug|socket|gpo light|lighting|can|downlight|lamp|luminaire
worker|guy|man|men|people|person|crew|lad|bloke|tech|technician|laborer|labourer|hand|fella
bathroom|bath|washroom|restroom bedroom|bed|br|bdrm kitchen|kit|kitch room|rm hall|hallway|corridor
master|primary basement|bsmt|cellar apartment|apt building|bldg ceiling|clg|lid floor|flr
back|rear|backyard upstairs|upper downstairs|lower outside|exterior|external|outdoor|ext
inside|interior|internal|indoor|int crawl|crawlspace driveway|drive walkway|walk|path|sidewalk
drywall|sheetrock|rock|plasterboard|gyprock|gib plywood|ply radiator|rad dehumidifier|dehu
capacitor|cap thermostat|stat|tstat refrigerator|fridge galvanized|galv|galvanised
baseboard|skirting molding|moulding mold|mould cabinet|cab|cupboard counter|countertop|worktop|benchtop
faucet|tap spigot|bib|bibb toilet|wc|loo detector|alarm co|carbon|monoxide downspout|downpipe|leader
wide|width tall|high|height deep|depth long|length thick|thickness apart|spaced|spacing|centres|centers|oc
labor|labour wire|cable|romex|wiring pipe|piping|tubing move|relocate|shift replace|swap
remove|demo|demolition|removal haul|disposal|dispose repair|fix paint|repaint caulk|recaulk
read|reads|measure|test temperature|temp condenser|cond concrete|conc window|win
stair|stairway|staircase|stairwell|step garage|gar electrical|electric|electrician|sparky|elec
plumbing|plumber circuit|ckt|cct insulation|insulate|insul dry|dries|cure journeyman|jman transformer|xfmr
service|svc hang|hung left|away|depart dig|dug lay|laid build|built dumpster|skip|bin`;
